import { CommonActions } from "@react-navigation/native";
import type { ReactElement } from "react";

import { PlantCheck } from "@/components/check/PlantCheck";
import type { RootScreenProps } from "@/navigation/paramLists";

export function CheckScreen({ navigation, route }: RootScreenProps<"Check">): ReactElement {
  const { plantId, isResuming = false } = route.params;

  function showJournal(savedCheckId: string): void {
    const params = { plantId, savedCheckId };
    navigation.dispatch(({ routes, ...stack }) =>
      CommonActions.reset({
        ...stack,
        index: 1,
        routes: [...routes.slice(0, 1), { key: savedCheckId, name: "PlantDetail", params }],
      }),
    );
  }

  return (
    <PlantCheck
      plantId={plantId}
      shouldResume={() => isResuming}
      onSaved={showJournal}
      onDiscarded={() => navigation.goBack()}
    />
  );
}
