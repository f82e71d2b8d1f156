import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { LocationBackupNote } from "@/components/settings/LocationBackupNote";
import { RestoreResult } from "@/components/settings/RestoreResult";
import { ScreenIntro } from "@/components/settings/ScreenIntro";
import { TransferFacts } from "@/components/settings/TransferFacts";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { TextField } from "@/components/ui/TextField";
import { FONT_FAMILIES } from "@/constants/typography";
import { formatSyncProgress } from "@/domain/syncMessages";
import { useSyncState } from "@/hooks/settings/syncQueries";
import { useRestoreForm } from "@/hooks/settings/useRestoreForm";
import type { RootScreenProps } from "@/navigation/paramLists";

const CODE_FIELD_HEIGHT = 76;

export function RestoreJournalScreen({
  navigation,
}: RootScreenProps<"RestoreJournal">): ReactElement {
  const { code, setCode, error, submitCode, isRestoring, acceptedOutcome } = useRestoreForm();
  const progress = useSyncState("progress");
  const { fontScale } = useWindowDimensions();
  const header = <NavigationHeader title="Restore a journal" />;

  if (acceptedOutcome) {
    const openGarden = (): void => navigation.popTo("Tabs", { screen: "Garden" });
    return (
      <ScrollScreen
        header={header}
        footer={<Button label="Go to my garden" onPress={openGarden} />}
      >
        <RestoreResult outcome={acceptedOutcome} />
        <LocationBackupNote />
      </ScrollScreen>
    );
  }

  const footer = (
    <Button
      label={isRestoring ? "Restoring" : "Restore journal"}
      isLoading={isRestoring}
      onPress={submitCode}
    />
  );
  if (isRestoring && progress) {
    return (
      <ScrollScreen header={header} footer={footer}>
        <EmptyState
          illustration={<LeafEmblem icon="cloud-download" />}
          title="Bringing your journal back"
          message={`${formatSyncProgress(progress)}. If it's interrupted, it picks up where it stopped.`}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header} footer={footer}>
      <ScreenIntro
        icon="cloud-download"
        text="On your other phone, the code is in Settings, under Recovery code."
      />
      <TextField
        label="Recovery code"
        value={code}
        error={error}
        hint="Capitals, spaces and dashes don't matter."
        placeholder="28 letters and numbers"
        multiline
        editable={!isRestoring}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="blurAndSubmit"
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        style={[styles.code, { minHeight: CODE_FIELD_HEIGHT * fontScale }]}
      />
      <TransferFacts />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.medium, fontSize: 18 },
});
