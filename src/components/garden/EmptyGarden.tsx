import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Illustration } from "@/components/ui/Illustration";
import { useIsTall } from "@/hooks/ui/useIsTall";

export function EmptyGarden(): ReactElement {
  const navigation = useNavigation();
  const isTall = useIsTall();
  return (
    <EmptyState
      illustration={<Illustration name="emptyGarden" size={isTall ? 240 : 104} />}
      title="No plants yet"
      message="Add a plant, look at three of its leaves, and get a care plan. It works without signal."
    >
      <Button label="Add plant" icon="add" onPress={() => navigation.navigate("PlantForm")} />
      <Button
        label="I have a backup file"
        variant="text"
        size="small"
        onPress={() => navigation.navigate("OpenBackup")}
      />
      <Button
        label="I have a recovery code"
        variant="text"
        size="small"
        onPress={() => navigation.navigate("RestoreJournal")}
      />
    </EmptyState>
  );
}
