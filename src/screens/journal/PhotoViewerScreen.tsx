import type { ReactElement } from "react";

import { PhotoViewer } from "@/components/journal/PhotoViewer";
import { UnavailableRecord } from "@/components/journal/UnavailableRecord";
import { useCheckDetail } from "@/hooks/journal/checkQueries";
import type { RootScreenProps } from "@/navigation/paramLists";

export function PhotoViewerScreen({ route }: RootScreenProps<"PhotoViewer">): ReactElement {
  const { checkId, leafIndex } = route.params;
  const query = useCheckDetail(checkId);
  if (!query.data) return <UnavailableRecord noun="check" query={query} />;
  return <PhotoViewer check={query.data.check} initialLeafIndex={leafIndex} />;
}
