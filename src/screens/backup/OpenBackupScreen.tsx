import type { ReactElement } from "react";

import { TaskProgress } from "@/components/backup/TaskProgress";
import {
  ImportIntro,
  ImportPreview,
  ImportRefusal,
  ImportResult,
} from "@/components/backup/importSteps";
import { Button } from "@/components/ui/Button";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { listAdditions } from "@/domain/importMessages";
import { useOpenBackup } from "@/hooks/backup/useOpenBackup";
import { usePressGuard } from "@/hooks/ui/usePressGuard";
import type { RootScreenProps } from "@/navigation/paramLists";

export function OpenBackupScreen({ navigation }: RootScreenProps<"OpenBackup">): ReactElement {
  const { step, chooseFile, isReading, startImport, cancelImport, progress } = useOpenBackup();
  usePressGuard(step.type);

  function renderFooter(): ReactElement {
    if (step.type === "imported") {
      const openGarden = (): void => navigation.popTo("Tabs", { screen: "Garden" });
      return <Button label="Go to my garden" onPress={openGarden} />;
    }
    if (progress) return <TaskProgress progress={progress} onCancel={cancelImport} />;
    if (step.type === "opened" && listAdditions(step.preview).length > 0) {
      return <Button label="Add to my journal" onPress={() => startImport(step)} />;
    }
    const label = step.type === "choosing" ? "Choose a file" : "Choose a file again";
    return (
      <Button label={isReading ? "Opening" : label} isLoading={isReading} onPress={chooseFile} />
    );
  }

  return (
    <ScrollScreen
      key={step.type}
      header={<NavigationHeader title="Open a backup" />}
      footer={renderFooter()}
    >
      {step.type === "choosing" && <ImportIntro />}
      {step.type === "opened" && (
        <ImportPreview createdAt={step.journal.createdAt} summary={step.preview} />
      )}
      {step.type === "imported" && <ImportResult summary={step.summary} />}
      {step.type === "refused" && <ImportRefusal refusal={step.refusal} />}
    </ScrollScreen>
  );
}
