import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { SharingConsentSheet } from "@/components/signals/SharingConsentSheet";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useSetting } from "@/hooks/app/useSettings";
import { usePrivacyControls } from "@/hooks/settings/usePrivacyControls";

import { LocationBackupNote } from "./LocationBackupNote";
import { SwitchRow } from "./SwitchRow";

export function PrivacySection(): ReactElement {
  const navigation = useNavigation();
  const shareSignals = useSetting("shareSignals");
  const backUpLocations = useSetting("backUpLocations");
  const { disableSharing, setBackUpLocations } = usePrivacyControls();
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
        <SwitchRow
          icon="location-outline"
          title="Back up exact locations"
          subtitle={backUpLocations ? "On: sent with new checks" : "Off: they stay on this phone"}
          isOn={backUpLocations}
          onChange={setBackUpLocations}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="What leaves your phone"
          subtitle="And who can see it"
          onPress={() => navigation.navigate("Privacy")}
        />
      </ListGroup>
      <LocationBackupNote />
      <SharingConsentSheet
        isVisible={isConsentVisible}
        onClose={() => setIsConsentVisible(false)}
      />
    </>
  );
}
