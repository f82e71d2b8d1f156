import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useEnableSharing } from "@/hooks/signals/useEnableSharing";

interface SharingConsentSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Lists the four fields of a `Signal`, and turns sharing on if the user accepts. */
export function SharingConsentSheet({
  isVisible,
  onClose,
}: SharingConsentSheetProps): ReactElement {
  const navigation = useNavigation();
  // The sheet would cover the Privacy screen. It returns when the user does.
  const isFocused = useIsFocused();
  const enableSharing = useEnableSharing();

  function acceptSharing(): void {
    enableSharing();
    onClose();
  }

  return (
    <Sheet title="Share anonymous signals?" isVisible={isVisible && isFocused} onClose={onClose}>
      <AppText color="textSecondary">
        From now on, each check that you save with a location sends one signal of four things.
      </AppText>
      <ListGroup>
        <ListRow icon="grid" title="The area" subtitle="Up to 5 km across, not your exact spot" />
        <ListRow icon="leaf" title="The status" subtitle="Healthy, Watch, Treat or Critical" />
        <ListRow icon="calendar" title="The day" subtitle="The date, without the time" />
        <ListRow icon="dice" title="A random number" subtitle="So that it is counted only once" />
      </ListGroup>
      <AppText color="textSecondary">
        Other gardeners see only counts, but where few people share, they may work out which are
        yours. Whoever runs the server can tell.{" "}
        <AppText variant="label">A signal can&apos;t be taken back</AppText>, and expires after 30
        days.
      </AppText>
      <ListGroup>
        <ListRow
          icon="shield-checkmark"
          title="More about privacy"
          onPress={() => navigation.navigate("Privacy")}
        />
      </ListGroup>
      <Button label="Start sharing" onPress={acceptSharing} />
      <Button label="Not now" variant="text" size="small" onPress={onClose} />
    </Sheet>
  );
}
