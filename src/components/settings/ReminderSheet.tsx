import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { useUpdateMe } from "../../hooks/useMe";
import { messageOf } from "../../services/errors";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";
import { Notice } from "../common/Notice";
import { TimeField } from "./TimeField";

type Props = { current: string | null; onClose(): void };

const SUGGESTED_TIME = "08:00";

export function ReminderSheet({ current, onClose }: Props): ReactNode {
  const update = useUpdateMe();
  const [time, setTime] = useState(current ?? SUGGESTED_TIME);
  const save = (reminderTime: string | null): void => update.mutate({ reminderTime }, { onSuccess: onClose });

  return (
    <BottomSheet title="Daily reminder" visible onClose={onClose}>
      <TimeField time={time} onChange={setTime} />
      {Platform.OS === "web" && <Notice message="Reminders show in the phone app, not in a browser." />}
      <ErrorText message={update.error && messageOf(update.error)} />
      <Button label="Save" busy={update.isPending} disabled={!time} onPress={() => save(time)} />
      {current && <Button label="Turn off" kind="secondary" disabled={update.isPending} onPress={() => save(null)} />}
    </BottomSheet>
  );
}
