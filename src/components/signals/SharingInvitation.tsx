import { useState, type ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { useSetting } from "@/hooks/app/useSettings";

import { SharingConsentSheet } from "./SharingConsentSheet";

/** Shown while sharing is off. */
export function SharingInvitation(): ReactElement {
  const isSharing = useSetting("shareSignals");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {!isSharing && (
        <ListGroup>
          <ListRow
            icon="people"
            title="Help gardeners near you"
            subtitle="Add your checks to the map, anonymously"
            onPress={() => setIsSheetVisible(true)}
          />
        </ListGroup>
      )}
      <SharingConsentSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
