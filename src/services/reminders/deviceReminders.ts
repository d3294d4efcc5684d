import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { withDeadline } from "../api/deadline";
import { onClock } from "../dates";
import type { Reminders } from "./reminders";

/** Names both the notification and its Android channel. Scheduling under a name in use replaces that one. */
const REMINDER_ID = "daily-reminder";

const SYSTEM_TIMEOUT_MS = 10_000;
const promptly = <Result>(call: Promise<Result>): Promise<Result> => withDeadline(SYSTEM_TIMEOUT_MS, [], () => call);

/** Local notifications: nothing goes through a push service. */
export function createDeviceReminders(): Reminders {
  let asked = false;
  return {
    async requestPermission() {
      // Android 13 and later ask for permission only once the app has a channel.
      if (Platform.OS === "android") {
        await promptly(
          Notifications.setNotificationChannelAsync(REMINDER_ID, {
            name: "Daily reminder",
            importance: Notifications.AndroidImportance.DEFAULT,
          }),
        );
      }
      const { granted, canAskAgain } = await promptly(Notifications.getPermissionsAsync());
      if (granted || asked || !canAskAgain) return granted;
      asked = true;
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async schedule(time) {
      const moment = onClock(time);
      await promptly(
        Notifications.scheduleNotificationAsync({
          identifier: REMINDER_ID,
          content: { title: "Time for a fit check", body: "See how today's outfit scores before you head out." },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DAILY,
            channelId: REMINDER_ID,
            hour: moment.getHours(),
            minute: moment.getMinutes(),
          },
        }),
      );
    },
    cancel: () => promptly(Notifications.cancelScheduledNotificationAsync(REMINDER_ID)),
  };
}
