import { screen } from "@testing-library/react-native";
import { entries } from "../services/store/entries";
import { cannedStats } from "../testing/canned";
import { FakeServer } from "../testing/fakeServer";
import { renderApp } from "../testing/renderApp";
import { startServices } from "../testing/startServices";

const route = { name: "Tabs", params: { screen: "Stats" } } as const;
const createdAt = "2026-03-03T12:00:00.000Z";
const stats = cannedStats({
  checkCount: 3,
  averageScore: 72.3,
  categoryAverages: { color: 70.4, fit: 81, occasion: 66, accessories: 59 },
  currentStreak: 1,
  longestStreak: 2,
  lastCheckDay: new Date().toLocaleDateString("sv"),
  trend: [64, 83, 70].map((score) => ({ createdAt, score })),
  badges: cannedStats().badges.map(({ code }) => ({ code, earnedAt: code === "first-check" ? createdAt : null })),
});

function serving(reply = stats) {
  const server = new FakeServer();
  server.routes["GET /me/stats"] = () => reply;
  return server;
}

test("shows the figures, the chart, the category averages and all six badges", async () => {
  await renderApp({ server: serving(), route });
  await screen.findByLabelText("Average score: 72.3");
  for (const label of ["Checks: 3", "Current streak: 1 day", "Longest streak: 2 days"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText("Your last 3 scores, from 64 to 70. Lowest 64, highest 83.")).toBeOnTheScreen();
  expect(screen.getByText("81")).toBeOnTheScreen();
  expect(screen.getAllByText(/^Earned/)).toHaveLength(1);
  expect(screen.getAllByText(/^Locked/)).toHaveLength(5);
  expect(screen.getByText("Advertisement")).toBeOnTheScreen();
});

test("one check gets the placeholder", async () => {
  await renderApp({ server: serving({ ...stats, checkCount: 1 }), route });
  await screen.findByText("Your stats start at 2 checks");
  expect(screen.queryByText("Average score")).toBeNull();
});

test("offline, the stored stats show, and a streak that has lapsed since is 0", async () => {
  const server = serving();
  (await startServices(server)).cache.put(entries.stats, { ...stats, lastCheckDay: "2020-01-01" });
  server.mode = "offline";
  await renderApp({ server, route, signIn: false });
  await screen.findByText(/You're offline\. Showing/);
  expect(screen.getByLabelText("Average score: 72.3")).toBeOnTheScreen();
  expect(screen.getByLabelText("Current streak: 0 days")).toBeOnTheScreen();
});
