import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { SyncNoticeList } from "@/components/notices/SyncNoticeList";
import { SharingConsentSheet } from "@/components/signals/SharingConsentSheet";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useSetting } from "@/hooks/app/useSettings";
import { usePrivacyControls } from "@/hooks/settings/usePrivacyControls";

import { LocationBackupRow } from "./LocationBackupRow";
import { SwitchRow } from "./SwitchRow";

export function PrivacySection(): ReactElement {
  const navigation = useNavigation();
  const shareSignals = useSetting("shareSignals");
  const { disableSharing } = usePrivacyControls();
  const [isConsentVisible, setIsConsentVisible] = useState(false);

  return (
    <>
      <SectionHeading title="Privacy" />
      <ListGroup>
        <SwitchRow
          icon="radio-outline"
          title="Share anonymous signals"
          subtitle="Only a 5 km area, status and day"
          isOn={shareSignals}
          onChange={(isOn) => (isOn ? setIsConsentVisible(true) : disableSharing())}
        />
        <LocationBackupRow />
        <ListRow
          icon="shield-checkmark-outline"
          title="What leaves your phone"
          subtitle="And who can see it"
          onPress={() => navigation.navigate("Privacy")}
        />
      </ListGroup>
      <SyncNoticeList types={["serverLocations", "locationBackupOff"]} />
      <SharingConsentSheet
        isVisible={isConsentVisible}
        onClose={() => setIsConsentVisible(false)}
      />
    </>
  );
}
