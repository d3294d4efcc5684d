import { act, screen } from "@testing-library/react-native";
import { entries } from "../services/store/entries";
import { cannedChallenge, cannedStats } from "../testing/canned";
import { FakeServer, refuse } from "../testing/fakeServer";
import { renderApp } from "../testing/renderApp";
import { startServices } from "../testing/startServices";

jest.useFakeTimers();

const DAY_MS = 86_400_000;
const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toLocaleDateString("sv-SE");

test("a new user sees the checks left, the bonus, the challenge and the empty line", async () => {
  await renderApp({ server: new FakeServer({ user: { checksLeft: 1, bonusChecks: 5 } }) });
  await screen.findByText("Your first fit check is one photo away");
  await screen.findByText("Monochrome");
  expect(screen.getByText("1 check left today")).toBeOnTheScreen();
  expect(screen.getByText("+5 bonus checks")).toBeOnTheScreen();
  expect(screen.getByText("0 day streak")).toBeOnTheScreen();
});

test("a premium user sees Unlimited", async () => {
  await renderApp({ server: new FakeServer({ user: { isPremium: true, checksLeft: null } }) });
  await screen.findByText("Unlimited checks");
  expect(screen.queryByText(/left today/)).toBeNull();
});

test.each([
  [1, "4 day streak", "Monochrome", Date.now() + DAY_MS],
  [2, "0 day streak", "Connect to see it", Date.now() - DAY_MS],
])("offline, %i days after the last check, Home opens from the device", async (days, streak, theme, endsAt) => {
  const server = new FakeServer();
  const { cache } = await startServices(server);
  cache.put(entries.stats, cannedStats({ checkCount: 4, currentStreak: 4, lastCheckDay: daysAgo(days) }));
  cache.put(entries.challenge, cannedChallenge({ endsAt: new Date(endsAt).toISOString() }));
  server.mode = "offline";
  await renderApp({ server, signIn: false });

  expect(screen.getByText(streak)).toBeOnTheScreen();
  await screen.findByText(/You're offline/);
  await screen.findByText(theme);
});

describe("left open past midnight", () => {
  const MIDNIGHT = new Date(2027, 2, 2);
  const TOMORROW = new Date(2027, 2, 3).toISOString();
  beforeEach(() => jest.setSystemTime(MIDNIGHT.getTime() - 60_000));

  async function openHome() {
    const server = new FakeServer({ user: { checksLeft: 0, checksResetAt: MIDNIGHT.toISOString() } });
    server.routes["GET /challenge/today"] = () => cannedChallenge({ endsAt: MIDNIGHT.toISOString() });
    server.routes["GET /me/stats"] = () => cannedStats({ currentStreak: 4, lastCheckDay: "2027-02-28" });
    await renderApp({ server });
    for (const text of ["0 checks left today", "Monochrome", "4 day streak"]) await screen.findByText(text);
    return server;
  }
  const passMidnight = () => act(() => jest.advanceTimersByTimeAsync(61_000));

  test("Home moves on to the new day", async () => {
    const server = await openHome();
    server.user = { ...server.user, checksLeft: 3, checksResetAt: TOMORROW };
    server.routes["GET /challenge/today"] = () => cannedChallenge({ theme: "Earth Tones", endsAt: TOMORROW });
    await passMidnight();
    for (const text of ["3 checks left today", "Earth Tones", "0 day streak"]) await screen.findByText(text);
  });

  test("offline, the day's checks are back", async () => {
    (await openHome()).mode = "offline";
    await passMidnight();
    for (const text of ["3 checks left today", "Connect to see it"]) await screen.findByText(text);
  });
});

test("a device whose clock is a day fast shows the server's count", async () => {
  const checksResetAt = new Date(Date.now() - DAY_MS).toISOString();
  await renderApp({ server: new FakeServer({ user: { checksLeft: 1, checksResetAt } }) });
  expect(await screen.findByText("1 check left today")).toBeOnTheScreen();
});

test("a session that the server has ended returns to Welcome, which says why", async () => {
  const server = new FakeServer();
  server.routes["GET /me/stats"] = server.routes["POST /auth/refresh"] = () => refuse(401, "unauthorized");
  await renderApp({ server });
  await screen.findByRole("button", { name: "Send code" });
  expect(screen.getByText(/Your sign-in has expired/)).toBeOnTheScreen();
});
