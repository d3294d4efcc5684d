import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createDeviceReminders } from "./deviceReminders";

jest.unmock("./deviceReminders");
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const system = jest.mocked(Notifications);

test("schedules one daily notification at the local time, and cancels that same one", async () => {
  const reminders = createDeviceReminders();
  await reminders.schedule("02:30");
  await reminders.cancel();
  const [{ identifier, trigger }] = system.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toMatchObject({ type: "daily", hour: 2, minute: 30 });
  expect(system.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

test("asks once, and notices a permission given later in the system's settings", async () => {
  const reminders = createDeviceReminders();
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  system.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect([await reminders.requestPermission(), await reminders.requestPermission()]).toEqual([false, false]);
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(system.setNotificationChannelAsync.mock.calls.length > 0).toBe(Platform.OS === "android");

  system.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await reminders.requestPermission()).toBe(true);
});
