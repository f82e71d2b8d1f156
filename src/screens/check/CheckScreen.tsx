import type { ReactElement } from "react";

import { PlantCheck } from "@/components/check/PlantCheck";
import type { RootScreenProps } from "@/navigation/paramLists";

export function CheckScreen({ navigation, route }: RootScreenProps<"Check">): ReactElement {
  const { plantId, isResuming = false } = route.params;

  return (
    <PlantCheck
      plantId={plantId}
      shouldResume={() => isResuming}
      onSaved={(savedCheckId) =>
        navigation.popTo("PlantDetail", { plantId, savedCheckId, screen: "Journal" })
      }
      onDiscarded={() => navigation.goBack()}
    />
  );
}
