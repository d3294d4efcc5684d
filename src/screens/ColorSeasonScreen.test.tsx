import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { v4 as uuid } from "uuid";
import { entries } from "../services/store/entries";
import { fakePhoto } from "../testing/fakeDevice";
import { FakeServer, refuse } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";
import { startServices } from "../testing/startServices";

const READ = "POST /color-season";
const route = { name: "ColorSeason" } as const;
const hexes = Array.from({ length: 18 }, (_, index) => `#1020${index + 10}`);
const analysis = {
  id: uuid(),
  createdAt: new Date().toISOString(),
  season: "Soft Autumn",
  undertone: "warm",
  summary: "This is an estimate.",
  bestHex: hexes.slice(0, 12),
  avoidHex: hexes.slice(12),
  colorNames: Object.fromEntries(hexes.map((hex, index) => [hex, `Shade ${index}`])),
} as const;

/** Answers with each of `failures` in turn, and then with the analysis and a week's wait. */
function seasonServer(...failures: Response[]) {
  const server = new FakeServer();
  let status = { latest: null, availableAt: null };
  server.routes["GET /color-season"] = () => status;
  server.routes[READ] = () =>
    failures.shift() ?? (status = { latest: analysis, availableAt: "2999-01-01T00:00:00.000Z" }).latest;
  return server;
}

async function sendSelfie() {
  await press("Take a selfie");
  await press("Choose from gallery");
}

test("a selfie gives the season, the undertone and 18 named colors, and then the weekly limit shows", async () => {
  await renderApp({ server: seasonServer(), route });
  await sendSelfie();
  await screen.findByText("Soft Autumn");
  expect(screen.getByText("Warm undertone")).toBeOnTheScreen();
  expect(screen.getAllByText(/^Shade/)).toHaveLength(18);
  await press("Redo now with Premium");
  await screen.findByText("Subscribe");
});

test("poor light gets the advice, and another selfie can be sent", async () => {
  await renderApp({ server: seasonServer(refuse(422, "poor_light", "Face a window.")), route });
  await sendSelfie();
  await screen.findByText(/Face a window\.\sNo check was used/);
  await sendSelfie();
  await screen.findByText("Soft Autumn");
});

test("Retry sends the same order, and leaving deletes the selfie from the device", async () => {
  const selfie = fakePhoto();
  const { server } = await renderApp({
    server: seasonServer(refuse(500, "internal")),
    route: { ...route, params: { selfie } },
  });
  await press("Retry");
  await screen.findByText("Soft Autumn");
  const [first, second] = server.calls(READ);
  expect(second.body.id).toBe(first.body.id);
  await press("Back");
  await waitFor(() => expect(new File(selfie.uri).exists).toBe(false));
});

test("a 402 opens Paywall", async () => {
  await renderApp({ server: seasonServer(refuse(402, "color_season_weekly")), route });
  await sendSelfie();
  await screen.findByText("Subscribe");
});

test("offline, the latest result shows, and a weekly limit that has run out is lifted", async () => {
  const server = seasonServer();
  const { cache } = await startServices(server);
  cache.put(entries.colorSeason, { latest: analysis, availableAt: "2020-01-01T00:00:00.000Z" });
  server.mode = "offline";
  await renderApp({ server, route, signIn: false });
  await screen.findByText(/You're offline/);
  expect(screen.getByText("Soft Autumn")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Redo with a new selfie" })).toBeEnabled();
});

test("a reading whose reply was lost is shown, with no error and no second reading", async () => {
  const server = seasonServer();
  server.routes[READ] = ({ body }) => {
    server.routes["GET /color-season"] = () => ({ latest: { ...analysis, id: body.id }, availableAt: null });
  };
  server.losing = { route: READ, how: "reset" };
  await renderApp({ server, route });
  await sendSelfie();
  await screen.findByRole("button", { name: "Redo with a new selfie" });
  expect([screen.queryByRole("alert"), server.calls(READ).length]).toEqual([null, 1]);
});
