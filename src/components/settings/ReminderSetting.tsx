import { openSettings } from "expo-linking";
import { useState, type ReactNode } from "react";
import { useUser } from "../../contexts/UserContext";
import { useReminderSchedule } from "../../hooks/useReminder";
import { formatClock, onClock } from "../../services/dates";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { OptionRow } from "../common/OptionRow";
import { ReminderSheet } from "./ReminderSheet";

export function ReminderSetting(): ReactNode {
  const { reminderTime } = useUser();
  const schedule = useReminderSchedule();
  const [editing, setEditing] = useState(false);

  return (
    <>
      <OptionRow
        icon="notifications-none"
        title="Daily reminder"
        subtitle={reminderTime ? `Every day at ${formatClock(onClock(reminderTime))}` : "Off"}
        chevron
        onPress={() => setEditing(true)}
      />
      {schedule.isError && (
        <Notice
          icon="error-outline"
          message={`This phone couldn't ${reminderTime ? "set the reminder" : "turn the reminder off"}. The app will try again when you next open it.`}
        />
      )}
      {schedule.data === "refused" && (
        <>
          <Notice
            icon="notifications-off"
            message="Notifications are off for this app, so the reminder can't show. Allow them in your phone's settings."
          />
          <Button label="Open phone settings" kind="secondary" onPress={openSettings} />
        </>
      )}
      {editing && <ReminderSheet current={reminderTime} onClose={() => setEditing(false)} />}
    </>
  );
}
