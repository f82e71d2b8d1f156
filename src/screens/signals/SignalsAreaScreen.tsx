import { useState, type ReactElement } from "react";

import { AreaResults } from "@/components/signals/AreaResults";
import { DeviceAreaRow } from "@/components/signals/DeviceAreaRow";
import { RecentAreas } from "@/components/signals/RecentAreas";
import { Footnote } from "@/components/ui/Footnote";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { TextField } from "@/components/ui/TextField";
import type { Area } from "@/domain/cells";
import { useSignalsArea } from "@/hooks/signals/useSignalsArea";
import type { RootScreenProps } from "@/navigation/paramLists";

export function SignalsAreaScreen({ navigation }: RootScreenProps<"SignalsArea">): ReactElement {
  const signalsArea = useSignalsArea();
  const [text, setText] = useState("");

  function closeScreen(): void {
    // A fix can arrive after the user has left.
    if (navigation.isFocused()) navigation.goBack();
  }

  function selectTypedArea(area: Area): void {
    signalsArea.selectTypedArea(area);
    closeScreen();
  }

  async function selectDeviceArea(): Promise<void> {
    if (await signalsArea.selectDeviceArea()) closeScreen();
  }

  return (
    <ScrollScreen header={<NavigationHeader title="Choose an area" leadingButton="close" />}>
      <TextField
        label="Town, coordinates or geohash"
        icon="search"
        placeholder="Search"
        value={text}
        onChangeText={setText}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
      <AreaResults text={text} onSelect={selectTypedArea} />
      <DeviceAreaRow
        status={signalsArea.locationStatus}
        onLocate={() => void selectDeviceArea()}
        onOpenSettings={signalsArea.openSettings}
      />
      <RecentAreas onSelect={selectTypedArea} />
      <Footnote text="Towns are looked up on this phone. Names from GeoNames." />
    </ScrollScreen>
  );
}
