import { NO_OUTFIT_MESSAGE } from "@outfit-rating/contract";
import { act, screen } from "@testing-library/react-native";
import { Directory, Paths } from "expo-file-system";
import { photoFiles } from "../services/photos/photoFiles";
import { device, fakePhoto } from "../testing/fakeDevice";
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

test("with an empty quota on a hanging connection, the wait shows within a second and can be canceled", async () => {
  const { server } = await openOccasion({ user: { checksLeft: 0 } });
  server.routes["GET /me"] = () => new Promise(() => undefined);
  await press("Submit");
  await pass(1_000);
  expect(screen.getByText("Reaching the server")).toBeOnTheScreen();
  await press("Cancel");
  await screen.findByRole("button", { name: "Submit", disabled: false });
});

describe("when the server finishes but its reply is lost", () => {
  async function submitPhoto(subject) {
    device.galleryPick = () => fakePhoto({ subject });
    await press("Choose from gallery");
    await press("Work", "radio");
    await press("Submit");
  }

  async function loseReply(how, checksLeft = 3) {
    const server = new FakeServer({ user: { checksLeft } });
    server.losing = { route: "POST /checks", how };
    await renderApp({ server, route: { name: "Capture", params: { goal: "check" } } });
    await submitPhoto("navy blazer");
    return server;
  }

  async function restart(server) {
    await screen.findByText("We couldn't get your result");
    screen.unmount();
    Object.assign(server, { mode: "normal", losing: undefined });
    await renderApp({ server, signIn: false, route: { name: "Capture", params: { goal: "check" } } });
  }

  test.each(["hang", "reset"])("and the connection does a %s, the Result opens by itself", async (how) => {
    const server = await loseReply(how);
    await pass(6_000);
    expect(screen.getByLabelText("Score 78 out of 100")).toBeOnTheScreen();
    expect(sentIds(server)).toHaveLength(1);
  });

  test("Cancel says so, and Submit then shows the last check in the voice chosen, not Paywall", async () => {
    const server = await loseReply("hang", 1);
    await press("Cancel");
    await screen.findByText(/had already finished/);
    await press("Work", "radio");
    await press(/Brutal/, "radio");
    await press("Submit");
    await findResult();
    expect(server.checks).toMatchObject([{ voice: "brutal" }]);
  });

  test("the same photo picked after a restart is not bought again", async () => {
    const server = await loseReply("offline");
    await restart(server);
    await submitPhoto("navy blazer");
    await findResult();
    expect([server.user.checksLeft, server.calls("POST /media").length]).toEqual([2, 1]);
  });

  test("another photo is a new check", async () => {
    const server = await loseReply("offline");
    await restart(server);
    await submitPhoto("red dress");
    await findResult();
    expect(server.checks).toHaveLength(2);
  });

  test("another photo with no check left shows the unseen result first", async () => {
    const server = await loseReply("offline", 1);
    await restart(server);
    await screen.findByText("0 checks left today", { includeHiddenElements: true });
    await submitPhoto("red dress");
    await findResult();
    expect(screen.getByText(/earlier try did finish/)).toBeOnTheScreen();
    expect(server.checks).toHaveLength(1);
  });

  test("once its result is deleted, the same photo can be checked afresh", async () => {
    const server = await loseReply("offline");
    await restart(server);
    const { id } = server.checks.pop();
    const working = server.routes["POST /checks"];
    server.routes["POST /checks"] = (request) =>
      request.body.id === id ? refuse(404, "check_not_found") : working(request);
    await submitPhoto("navy blazer");
    await findResult();
    expect(server.checks).toHaveLength(1);
  });
});

test("no draft outlives its retake or its check, and the check's photo still shows", async () => {
  const drafts = () => new Directory(Paths.cache, "ImageManipulator").list();
  const { server, services } = await renderApp({ route: { name: "Capture", params: { goal: "check" } } });
  await press("Take photo");
  await screen.findByText("Submit");
  await press("Back");
  await press("Take photo");
  await press("Work", "radio");
  expect(drafts()).toHaveLength(1);
  await press("Submit");
  await findResult();

  const { imageUrl } = server.checks[0];
  expect(drafts()).toEqual([]);
  expect(await services.queryClient.fetchQuery(services.photos.query(imageUrl))).toBe(await photoFiles.find(imageUrl));
});
