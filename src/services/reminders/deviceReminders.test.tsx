// The whole app against a stand-in for the system's notifications.
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { FakeServer } from "../../testing/fakeServer";
import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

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
jest.useFakeTimers();

const system = jest.mocked(Notifications);
let phone;

beforeEach(() => {
  phone = { granted: false, answer: true, channels: new Set(), scheduled: new Map() };
  const permission = async () => ({ granted: phone.granted, canAskAgain: true });
  system.getPermissionsAsync.mockImplementation(permission);
  system.setNotificationChannelAsync.mockImplementation(async (id) => phone.channels.add(id));
  system.requestPermissionsAsync.mockReset().mockImplementation(() => {
    // Android shows no question until the app has a channel.
    phone.granted = phone.answer && (Platform.OS === "ios" || phone.channels.size > 0);
    return permission();
  });
  system.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) =>
    phone.scheduled.set(identifier, trigger),
  );
  system.cancelScheduledNotificationAsync.mockImplementation(async (id) => void phone.scheduled.delete(id));
  AppState.addEventListener.mockClear();
});

const openSettings = () =>
  renderApp({ server: new FakeServer({ user: { reminderTime: "02:30" } }), route: { name: "Settings" } });

const expectScheduled = (triggers) => waitFor(() => expect([...phone.scheduled.values()]).toMatchObject(triggers));
const DAILY = [{ type: "daily", hour: 2, minute: 30 }];

async function leaveAndReturn() {
  for (const state of ["background", "active"]) {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  }
}

test("one daily notification is scheduled at the local time, and signing out removes it", async () => {
  const { services } = await openSettings();
  await expectScheduled(DAILY);
  await act(services.session.end);
  await expectScheduled([]);
});

test("a refusal is explained and asked once, and a permission given later in Settings is noticed", async () => {
  phone.answer = false;
  await openSettings();
  await screen.findByText(/Notifications are off/);
  await leaveAndReturn();
  expect([system.requestPermissionsAsync.mock.calls.length, phone.scheduled.size]).toEqual([1, 0]);

  phone.granted = true;
  await leaveAndReturn();
  await expectScheduled(DAILY);
});

describe.each([
  ["fails", () => Promise.reject(new Error("Failed to schedule the notification"))],
  ["hangs", () => new Promise(() => undefined)],
])("when the system %s", (_, misbehave) => {
  test.each(["getPermissionsAsync", "scheduleNotificationAsync"])(
    "in %s, the user is told, and the app tries again when it is next opened",
    async (call) => {
      system[call].mockImplementationOnce(misbehave);
      await openSettings();
      await screen.findByText(/couldn't set the reminder/);
      await leaveAndReturn();
      await expectScheduled(DAILY);
      await waitFor(() => expect(screen.queryByText(/couldn't set the reminder/)).toBeNull());
    },
  );

  test("in canceling, the user is told", async () => {
    await openSettings();
    await expectScheduled(DAILY);
    system.cancelScheduledNotificationAsync.mockImplementationOnce(misbehave);
    await press(/Daily reminder/);
    await press("Turn off");
    await screen.findByText(/couldn't turn the reminder off/);
  });
});
