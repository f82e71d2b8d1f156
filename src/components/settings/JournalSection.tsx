import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useTheme } from "@/contexts/ThemeContext";
import { useShareJournal } from "@/hooks/export/useShareJournal";
import { useEraseAllData } from "@/hooks/settings/useEraseAllData";

interface ActionRowProps extends ComponentProps<typeof ListRow> {
  isBusy: boolean;
}

function ActionRow({ isBusy, onPress, ...rowProps }: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  if (!isBusy) return <ListRow {...rowProps} onPress={onPress} />;
  const spinner = <ActivityIndicator color={colors.primary} aria-label="Working" />;
  return <ListRow {...rowProps} accessory={spinner} />;
}

export function JournalSection(): ReactElement {
  const navigation = useNavigation();
  const { shareJournal, isSharing } = useShareJournal();
  const eraseAllData = useEraseAllData();
  return (
    <>
      <SectionHeading title="Your journal" />
      <ListGroup>
        <ListRow
          icon="key-outline"
          title="Recovery code"
          subtitle="Move your journal to a new phone"
          onPress={() => navigation.navigate("RecoveryCode")}
        />
        <ListRow
          icon="cloud-download-outline"
          title="Restore a journal"
          onPress={() => navigation.navigate("RestoreJournal")}
        />
        <ActionRow
          icon="download-outline"
          title="Export as a spreadsheet"
          isBusy={isSharing}
          onPress={shareJournal}
        />
        <ListRow icon="trash-outline" title="Erase all data" isError onPress={eraseAllData} />
      </ListGroup>
    </>
  );
}
