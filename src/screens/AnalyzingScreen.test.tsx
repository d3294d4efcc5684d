import { NO_OUTFIT_MESSAGE } from "@outfit-rating/contract";
import { act, screen, waitFor } from "@testing-library/react-native";
import { photoFiles } from "../services/photos/photoFiles";
import { cannedCheck } from "../testing/canned";
import { fakePhoto } from "../testing/fakeDevice";
import { FakeServer, refuse } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

async function openOccasion({ mode = "normal", user = {}, params = {} } = {}) {
  const server = new FakeServer({ user });
  const { services } = await renderApp({
    server,
    route: { name: "Occasion", params: { photo: fakePhoto(), ...params } },
  });
  await press("Work", "radio");
  server.mode = mode;
  return { server, services };
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const findResult = () => screen.findByLabelText("Score 78 out of 100");
const findPaywall = () => screen.findByRole("button", { name: /Restore/ });
const sentIds = (server) => server.calls("POST /checks").map(({ body }) => body.id);

jest.useFakeTimers();

test("Submit uploads, and the Result opens from the reply with nothing more to fetch", async () => {
  const { server, services } = await openOccasion({
    user: { defaultVoice: "brutal" },
    params: { challengeId: "2027-01-06" },
  });
  expect(server.calls("POST /media")).toEqual([]);
  await press("Submit");
  await findResult();

  const [check] = server.checks;
  expect(check).toMatchObject({ occasion: "work", voice: "brutal", challengeId: "2027-01-06" });
  expect(services.cache.savedChecks()).toEqual([check]);
  expect(await photoFiles.find(check.imageUrl)).toBeDefined();
  expect([...server.calls("GET /checks/:id"), ...server.calls("GET /media/:id")]).toEqual([]);

  await press("Back");
  await screen.findByText("2 checks left today");
});

test("the wait stays hidden at first, then shows the step under way, and Cancel goes back", async () => {
  const { server } = await openOccasion({ mode: "slow" });
  await press("Submit");
  await pass(600);
  expect(screen.queryByText("Analyzing")).toBeNull();
  await pass(600);
  expect(screen.getByText("Step 2 of 2")).toBeOnTheScreen();

  await press("Cancel");
  server.mode = "normal";
  await press("Submit");
  await findResult();
  expect(new Set(sentIds(server)).size).toBe(1);
});

test("acceptance check 5: after 45 s an error appears, and Retry sends the same id with no second upload", async () => {
  const { server } = await openOccasion({ mode: "slow" });
  await press("Submit");
  await pass(44_000);
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  await pass(1_500);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();

  server.mode = "normal";
  await press("Retry");
  await findResult();
  expect(sentIds(server)).toEqual([server.checks[0].id, server.checks[0].id]);
  expect(server.calls("POST /media")).toHaveLength(1);
});

test("offline, the error comes at once and Retry works when the network is back", async () => {
  const { server } = await openOccasion({ mode: "offline" });
  await press("Submit");
  await screen.findByText(/couldn't reach the server/);
  server.mode = "normal";
  await press("Retry");
  await findResult();
});

test("Retry uploads again when the server has swept the first upload away", async () => {
  const { server } = await openOccasion();
  const working = server.routes["POST /checks"];
  server.routes["POST /checks"] = () => refuse(404, "not_found");
  await press("Submit");
  await screen.findByText("Your check didn't finish");
  server.routes["POST /checks"] = working;
  await press("Retry");
  await findResult();
  expect(server.calls("POST /media")).toHaveLength(2);
});

test("a 422 shows the message, tips and Retake", async () => {
  await openOccasion({ mode: 422 });
  await press("Submit");
  await screen.findByText(NO_OUTFIT_MESSAGE);
  expect(screen.getByText(/from head to shoes/)).toBeOnTheScreen();
  await press("Retake");
  await screen.findByRole("button", { name: "Take photo" });
});

test("a 402 opens the Paywall, and the photo is still there behind it", async () => {
  await openOccasion({ mode: 402 });
  await press("Submit");
  await findPaywall();
  await press("Back");
  await screen.findByRole("radio", { name: "Work", checked: true });
});

test("acceptance check 2: an empty quota opens the Paywall before any upload", async () => {
  const { server } = await openOccasion({ user: { checksLeft: 0 } });
  await press("Submit");
  await findPaywall();
  expect(server.calls("POST /media")).toEqual([]);
});

test("an empty quota from before midnight does not block a check", async () => {
  const { server } = await openOccasion({ user: { checksLeft: 0 } });
  server.user = { ...server.user, checksLeft: 3 };
  await press("Submit");
  await findResult();
});

test("another occasion on the same photo uploads nothing", async () => {
  const { id, imageUrl } = cannedCheck();
  const { server } = await renderApp({
    route: { name: "Analyzing", params: { id, source: { imageUrl }, occasion: "party", voice: "balanced" } },
  });
  await findResult();
  await waitFor(() => expect(server.checks).toMatchObject([{ id, imageUrl, occasion: "party" }]));
  expect(server.calls("POST /media")).toEqual([]);
});
