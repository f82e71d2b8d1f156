import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SyncNoticeList } from "@/components/notices/SyncNoticeList";
import { ReminderCard } from "@/components/reminders/ReminderCard";
import { AppearanceRow } from "@/components/settings/AppearanceRow";
import { JournalSection } from "@/components/settings/JournalSection";
import { PrivacySection } from "@/components/settings/PrivacySection";
import { SyncSection } from "@/components/settings/SyncSection";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { useEraseAllData } from "@/hooks/settings/useEraseAllData";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const eraseAllData = useEraseAllData();
  return (
    <ScrollScreen>
      <TitleHeader title="Settings" />
      <SyncNoticeList types={["unknownResult", "unfinishedRestore", "credentialsLost"]} />
      <SyncSection />
      <SectionHeading title="Reminders" />
      <ReminderCard />
      <PrivacySection />
      <JournalSection />
      <ListGroup>
        <AppearanceRow />
        <ListRow
          icon="information-circle-outline"
          title="About and disclaimer"
          onPress={() => navigation.navigate("About")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow icon="trash-outline" title="Erase all data" isError onPress={eraseAllData} />
      </ListGroup>
    </ScrollScreen>
  );
}
