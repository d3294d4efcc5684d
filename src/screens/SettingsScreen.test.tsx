import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createRecordingReminders, type RecordingReminders } from "../services/reminders/recordingReminders";
import { cannedCheck } from "../testing/canned";
import { FakeServer } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

const route = { name: "Settings" } as const;

async function openSettings(server = new FakeServer()) {
  const { services } = await renderApp({ server, route });
  return { server, services, reminders: services.reminders as RecordingReminders };
}

async function pickTime(hour: number, minute: number) {
  const moment = new Date(2020, 1, 5, hour, minute);
  if (Platform.OS === "ios") return fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, moment);
  const open = jest.mocked(DateTimePickerAndroid.open);
  await press(/Change the time/);
  act(() => open.mock.lastCall[0].onValueChange({}, moment));
}

test("the default voice is saved, and goes back with a message when it cannot be", async () => {
  const { server } = await openSettings();
  await press("Brutally honest", "radio");
  await waitFor(() => expect(server.user.defaultVoice).toBe("brutal"));
  server.mode = "offline";
  await press("Supportive", "radio");
  await screen.findByText(/Your voice wasn't changed/);
  expect(screen.getByRole("radio", { name: "Brutally honest" })).toBeChecked();
});

test("the name can be changed and cleared, and a failed save keeps what was typed", async () => {
  const { server } = await openSettings();
  const field = await screen.findByLabelText("Your name (optional)");
  server.mode = "offline";
  fireEvent.changeText(field, " Sam ");
  await press("Save name");
  await screen.findByText(/Your name wasn't changed/);
  server.mode = "normal";
  await press("Save name");
  await waitFor(() => expect(screen.queryByText("Save name")).toBeNull());
  expect(server.user.displayName).toBe("Sam");

  fireEvent.changeText(field, "");
  await press("Save name");
  await waitFor(() => expect(server.user.displayName).toBeNull());
});

test("someone who hid their e-mail is shown the address that signs them in elsewhere", async () => {
  await openSettings(new FakeServer({ user: { email: "x7k2@privaterelay.appleid.com" } }));
  expect(await screen.findByText(/sign in as x7k2@privaterelay.appleid.com/)).toBeOnTheScreen();
});

test("a reminder is saved and scheduled, and canceled when turned off", async () => {
  const { server, reminders } = await openSettings();
  await press(/Daily reminder/);
  await pickTime(19, 5);
  expect(reminders.calls).not.toContain("requestPermission");
  await press("Save");
  await waitFor(() => expect(reminders.calls.at(-1)).toBe("schedule 19:05"));
  expect(server.user.reminderTime).toBe("19:05");

  await press(/Every day at 7:05\sPM/);
  await press("Turn off");
  await waitFor(() => expect(reminders.calls.at(-1)).toBe("cancel"));
  expect(server.user.reminderTime).toBeNull();
});

test("a refused permission is explained, and nothing is scheduled", async () => {
  const reminders = Object.assign(createRecordingReminders(), { permitted: false });
  await renderApp({ route, overrides: { reminders } });
  await press(/Daily reminder/);
  await press("Save");
  await screen.findByText(/Notifications are off/);
  expect(reminders.calls.join()).not.toContain("schedule");
});

test("a new device schedules the account's reminder, and signing out cancels it", async () => {
  const { reminders } = await openSettings(new FakeServer({ user: { reminderTime: "07:30" } }));
  await waitFor(() => expect(reminders.calls.at(-1)).toBe("schedule 07:30"));
  await press(/Sign out/);
  await waitFor(() => expect(screen.queryByText("Settings")).toBeNull());
  expect(reminders.calls.at(-1)).toBe("cancel");
});

test("deletion waits for a confirmation and for the server, and then leaves nothing on the device", async () => {
  const { server, services } = await openSettings();
  server.routes["DELETE /me"] = () => ({});
  services.cache.putChecks([cannedCheck()]);
  await act(() => services.billing.purchase("monthly"));

  await press("Delete all data and account");
  await screen.findByText(/For 29 days we remember today's usage/);
  await press("Cancel");
  expect(server.calls("DELETE /me")).toEqual([]);

  server.mode = "offline";
  await press("Delete all data and account");
  await press("Delete everything");
  await screen.findByText(/couldn't reach the server/);
  expect(services.cache.savedChecks()).toHaveLength(1);

  server.mode = "normal";
  await press("Delete everything");
  await waitFor(() => expect(screen.queryByText("Settings")).toBeNull());
  expect(services.session.tokens()).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
