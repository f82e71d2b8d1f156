import { useState, type ReactElement } from "react";

import { NoticeCard } from "@/components/notices/NoticeCard";
import { SwitchRow } from "@/components/settings/SwitchRow";
import { DateTimePickerDialog } from "@/components/ui/DateTimePickerDialog";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { formatTime } from "@/domain/dates";
import { preventLineBreaks } from "@/domain/text";
import { useReminderControls } from "@/hooks/reminders/useReminderControls";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

const PERMISSION_TITLE = "Notifications are off for Trefoil";

/** The switch and the time of the reminders. It serves both as their offer and in Settings. */
export function ReminderCard(): ReactElement {
  const { isOn, setIsOn, time, setTime, permissionAction } = useReminderControls();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useAnnouncement(permissionAction && PERMISSION_TITLE, { isSilentOnMount: true });

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="notifications-outline"
          title="Remind me of due plants"
          subtitle={`At most once a day, around ${preventLineBreaks(formatTime(time))}`}
          isOn={isOn}
          onChange={setIsOn}
        />
        {isOn && (
          <ListRow
            icon="time-outline"
            title="Reminder time"
            value={formatTime(time)}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListGroup>
      {permissionAction && (
        <NoticeCard
          icon="notifications-off-outline"
          isError
          title={PERMISSION_TITLE}
          message="Your phone won't show a reminder until you allow them. The garden still lists every due plant."
          mainAction={permissionAction}
        />
      )}
      {isPickerOpen && (
        <DateTimePickerDialog
          mode="time"
          title="Reminder time"
          value={time}
          onSelect={setTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
