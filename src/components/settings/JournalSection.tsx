import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useTheme } from "@/contexts/ThemeContext";
import { useShareJournal } from "@/hooks/export/useShareJournal";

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
  return (
    <>
      <SectionHeading title="Your journal" />
      <ListGroup>
        <ListRow
          icon="archive-outline"
          title="Backup"
          subtitle="Backup file, recovery code and restoring"
          onPress={() => navigation.navigate("Backup")}
        />
        <ActionRow
          icon="grid-outline"
          title="Export as a spreadsheet"
          isBusy={isSharing}
          onPress={shareJournal}
        />
      </ListGroup>
    </>
  );
}
