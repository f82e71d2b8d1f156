import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { RestoreProgress } from "@/components/notices/RestoreProgress";
import { SyncNoticeList } from "@/components/notices/SyncNoticeList";
import { RestoreResult } from "@/components/settings/RestoreResult";
import { ScreenIntro } from "@/components/settings/ScreenIntro";
import { TransferFacts } from "@/components/settings/TransferFacts";
import { Button } from "@/components/ui/Button";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { TextField } from "@/components/ui/TextField";
import { FONT_FAMILIES } from "@/constants/typography";
import { useSyncNotice } from "@/hooks/settings/syncQueries";
import { useRestoreForm } from "@/hooks/settings/useRestoreForm";
import type { RootScreenProps } from "@/navigation/paramLists";

const CODE_FIELD_HEIGHT = 76;

export function RestoreJournalScreen({
  navigation,
}: RootScreenProps<"RestoreJournal">): ReactElement {
  const { code, setCode, error, submitCode, isRestoring, acceptedOutcome } = useRestoreForm();
  const download = useSyncNotice("unfinishedRestore");
  const { fontScale } = useWindowDimensions();
  const header = <NavigationHeader title="Restore a journal" />;

  const openGarden = (): void => navigation.popTo("Tabs", { screen: "Garden" });
  const gardenButton = <Button label="Go to my garden" onPress={openGarden} />;

  if (download && (isRestoring || acceptedOutcome)) {
    return (
      <ScrollScreen header={header} footer={gardenButton}>
        <RestoreProgress counts={download.counts} />
      </ScrollScreen>
    );
  }
  if (acceptedOutcome) {
    return (
      <ScrollScreen header={header} footer={gardenButton}>
        <RestoreResult outcome={acceptedOutcome} />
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
  return (
    <ScrollScreen header={header} footer={footer}>
      <SyncNoticeList types={["unknownResult"]} />
      <ScreenIntro
        icon="cloud-download"
        text="On your other phone, the code is in Settings, under Backup."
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
