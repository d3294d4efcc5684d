import type { Reminders } from "./reminders";

export type RecordingReminders = Reminders & { permitted: boolean; calls: string[] };

/** Records each call and fires nothing. */
export function createRecordingReminders(): RecordingReminders {
  const reminders: RecordingReminders = {
    permitted: true,
    calls: [],
    schedule: async (time) => void reminders.calls.push(`schedule ${time}`),
    cancel: async () => void reminders.calls.push("cancel"),
    async requestPermission() {
      reminders.calls.push("requestPermission");
      return reminders.permitted;
    },
  };
  return reminders;
}
