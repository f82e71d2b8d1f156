import type { ReactElement } from "react";

import { AreaPicker } from "@/components/signals/AreaPicker";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useSignalsArea } from "@/hooks/signals/useSignalsArea";
import type { RootScreenProps } from "@/navigation/paramLists";

export function SignalsAreaScreen({ navigation }: RootScreenProps<"SignalsArea">): ReactElement {
  const signalsArea = useSignalsArea();

  function closeScreen(): void {
    // A fix can arrive after the user has left.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScrollScreen header={<NavigationHeader title="Choose an area" leadingButton="close" />}>
      <AreaPicker signalsArea={signalsArea} onSelect={closeScreen} />
    </ScrollScreen>
  );
}
