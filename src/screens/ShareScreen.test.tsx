import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Image } from "expo-image";
import { PixelRatio, Platform } from "react-native";
import { encode } from "uqr";
import { cannedCheck } from "../testing/canned";
import { cannedComparison } from "../testing/cannedComparison";
import { FakeServer } from "../testing/fakeServer";
import { sheet } from "../testing/fakeShareSheet";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-sharing", () => jest.requireActual("../testing/fakeShareSheet").sharingModule);
jest.mock("react-native-view-shot", () => jest.requireActual("../testing/fakeShareSheet").viewShotModule);
jest.mock("uqr", () => ({ encode: jest.fn(jest.requireActual("uqr").encode) }));

jest.useFakeTimers();
beforeEach(() => sheet.reset());

const LINK = "https://fit.example/i?score=78&occasion=work";
const fresh = (changes) => cannedCheck({ otherHeads: [], ...changes });
const serverWith = (checks, user) => new FakeServer({ checks, user: { publicUrl: "https://fit.example", ...user } });
const shareButton = () => screen.getByRole("button", { name: "Share card" });
const share = () => act(async () => void fireEvent.press(shareButton()));
const photoCount = () => screen.queryAllByTestId("card-photo").length;

async function openShare(check = fresh(), { server = serverWith([check]), signIn } = {}) {
  await renderApp({ server, signIn, route: { name: "Share", params: { checkId: check.id } } });
  await screen.findByLabelText(/^Preview of the card/);
  return server;
}

async function drawPhoto(index = 0) {
  const image = await waitFor(() => screen.getAllByTestId("card-photo")[index].findByType(Image));
  act(() => image.props.onDisplay());
}

async function copied(button) {
  await press(button);
  await screen.findByText(/^Copied/);
  return setStringAsync.mock.lastCall[0];
}

describe("the share sheet", () => {
  beforeEach(async () => {
    jest.spyOn(console, "warn").mockImplementation();
    await openShare();
    await drawPhoto();
  });
  afterEach(() => console.warn.mockRestore());

  test("gets each size in pixels, and only once the photo is drawn at that size", async () => {
    await share();
    await press("Post 4:5", "radio");
    await share();
    await drawPhoto();
    await share();
    const unit = Platform.OS === "ios" ? PixelRatio.get() : 1;
    expect(sheet.offered).toEqual(
      [1920, 1350].map((height) => ({ format: "png", width: 1080 / unit, height: height / unit })),
    );
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("opens once for a double tap, and its file outlives it until Share is left", async () => {
    await act(async () => [1, 2].forEach(() => fireEvent.press(shareButton())));
    expect([sheet.offered.length, sheet.files.size]).toEqual([1, 1]);
    await press("Back");
    await waitFor(() => expect(sheet.files.size).toBe(0));
  });

  test.each(["capture", "sheet"])("says what to do when the %s fails, and the next try works", async (part) => {
    sheet[part] = "fails";
    await share();
    expect(screen.getByRole("alert")).toHaveTextContent(/Try again, or use Copy link/);
    sheet[part] = "works";
    await share();
    expect(sheet.offered).toHaveLength(1);
  });

  test("is given up on when the capture hangs", async () => {
    sheet.capture = "hangs";
    await share();
    expect(shareButton()).toBeBusy();
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(screen.getByRole("alert")).toHaveTextContent(/Try again/);
    expect(shareButton()).toBeEnabled();
  });

  test("frees the button when it never answers, and Android's refusal of a second sheet is shown", async () => {
    sheet.sheet = "hangs";
    await share();
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect(screen.queryByRole("alert")).toBeNull();
    sheet.sheet = "works";
    await share();
    expect([sheet.offered.length, screen.queryAllByRole("alert").length]).toEqual(
      Platform.OS === "android" ? [0, 1] : [1, 0],
    );
  });

  test("does not open over another screen when the capture is slow", async () => {
    sheet.capture = "hangs";
    await share();
    await press("Back");
    await act(async () => sheet.finishCapture());
    expect([sheet.offered.length, sheet.files.size]).toEqual([0, 0]);
  });
});

test("every head is covered, choices are remembered, and a face that was not found waits for a sticker", async () => {
  const pair = fresh({ otherHeads: [[0.7, 0.1, 0.1, 0.1]] });
  const faceless = fresh({ headBox: null });
  const server = await openShare(pair, { server: serverWith([pair, faceless]) });
  expect(screen.queryByTestId("face-sticker")).toBeNull();
  await press("Hide my face", "radio");
  await press("Scores", "radio");
  expect(screen.getAllByTestId("face-sticker")).toHaveLength(2);
  screen.unmount();

  await openShare(faceless, { server, signIn: false });
  expect(screen.getByRole("radio", { name: "Scores" })).toBeChecked();
  expect(screen.getByText(/couldn't find a face to hide/)).toBeOnTheScreen();
  await press("Move or add stickers");
  await press("Done");
  expect(photoCount()).toBe(0);
  await press("Move or add stickers");
  const canvas = screen.getByLabelText(/^Your photo/);
  const touch = (name, x) =>
    act(() => canvas.props[name]({ nativeEvent: { locationX: x, locationY: 60, pageX: x, pageY: 60 } }));
  touch("onResponderGrant", 100);
  const before = screen.getByTestId("face-sticker").props.style[1];
  touch("onResponderMove", 140);
  expect(screen.getByTestId("face-sticker")).toHaveStyle({ top: before.top, width: before.width });
  expect(screen.getByTestId("face-sticker").props.style[1].left).toBeCloseTo(before.left + 40);
  await press("Done");
  screen.unmount();

  await openShare(faceless, { server, signIn: false });
  expect([photoCount(), screen.getAllByTestId("face-sticker").length]).toEqual([1, 1]);
});

test("a check from before other heads were looked for keeps its photo out until the stickers are checked", async () => {
  await openShare(fresh({ otherHeads: undefined }));
  await press("Hide my face", "radio");
  await press("Move or add stickers");
  await press("Close");
  expect(screen.getByText(/may have missed a face/)).toBeOnTheScreen();
  expect(photoCount()).toBe(0);
  await press("Move or add stickers");
  await press("Done");
  expect(photoCount()).toBe(1);
});

test.each([
  ["only the thumbnail says that it will be soft", ["GET /media/:id"], /it will look soft/, 1],
  ["no photo at all leaves it out", ["GET /media/:id", "GET /media/:id/thumbnail"], /photo isn't available/, 0],
])("a card with %s, and can be shared", async (_, lost, notice, photos) => {
  const check = fresh();
  const server = serverWith([check]);
  for (const route of lost) server.routes[route] = () => undefined;
  await openShare(check, { server });
  await screen.findByText(notice);
  expect(photoCount()).toBe(photos);
  if (photos) await drawPhoto();
  await share();
  expect(sheet.offered).toHaveLength(1);
});

test("any line in any voice can be the quote, but no premium one, and the check keeps its voice", async () => {
  const insight = { kind: "insight", topic: "silhouette", text: "The blazer ends at the hip.", order: 0, pieceIds: [] };
  const check = fresh({ feedback: [insight] });
  const server = serverWith([check], { isPremium: true });
  const roast = { kind: "weakness", text: "The sneakers called in sick.", order: 0, pieceIds: [] };
  server.routes["GET /checks/:id/review"] = () => ({ ...check, voice: "brutal", feedback: [roast, insight] });
  await openShare(check, { server });
  await press(/Pick the quote/);
  server.mode = "offline";
  await press("Brutally honest", "radio");
  await screen.findByText(/couldn't reach the server/);
  server.mode = "normal";
  await press("Retry");
  await screen.findByText(roast.text);
  expect(screen.queryByText(/example\.com|ends at the hip/)).toBeNull();
  await press(roast.text, "radio");

  expect(screen.getByText(`“${roast.text}”`)).toBeOnTheScreen();
  expect(server.calls("PATCH /checks/:id")).toEqual([]);
  expect((await copied("Copy as text")).split("\n")).toEqual([
    "My outfit scored 78/100 for Work on Outfit Rating.",
    `“${roast.text}”`,
    "Color 70 · Fit 80 · Occasion 90 · Accessories 60",
    `Rate yours: ${LINK}`,
  ]);
});

test("the card, its QR code and the copied link carry the invite code only when asked", async () => {
  await openShare();
  expect([await copied("Copy link"), encode.mock.lastCall[0]]).toEqual([LINK, LINK]);
  expect(screen.queryByText(/K7M2QX9P/)).toBeNull();
  await press(/Add my invite code/, "checkbox");
  const withCode = LINK.replace("/i", "/i/K7M2QX9P");
  expect([await copied("Copy link"), encode.mock.lastCall[0]]).toEqual([withCode, withCode]);
  expect(screen.getByText(/K7M2QX9P/)).toBeOnTheScreen();
});

test.each([
  [66, "+12", "Up 12 points for Work"],
  [77, "=", "No real change for Work"],
  [90, "−12", "Down 12 points for Work"],
])("after a %i, the card shows both photos and %s, once both are drawn", async (totalScore, gain, words) => {
  await openShare(fresh({ before: fresh({ totalScore }) }));
  for (const text of [`Before ${totalScore}`, "After 78", gain, words]) expect(screen.getByText(text)).toBeTruthy();
  await drawPhoto(0);
  expect(shareButton()).toBeBusy();
  await drawPhoto(1);
  expect(shareButton()).toBeEnabled();
});

test("a comparison is shared as A or B, and gives no score away until asked", async () => {
  const comparison = cannedComparison();
  const server = Object.assign(serverWith([]), { comparisons: [comparison] });
  await renderApp({ server, route: { name: "Comparison", params: { comparisonId: comparison.id } } });
  await press("Share");
  expect(await copied("Copy as text")).toBe(
    "A or B?\nHelp me pick for Work on Outfit Rating.\nRate yours: https://fit.example/i?occasion=work",
  );
  expect(screen.getByLabelText(/^Preview of the card/)).not.toHaveTextContent(/\d|wins/);

  await press("Show the scores", "radio");
  expect(screen.getByLabelText(/^Preview of the card/)).toHaveTextContent(/A · 78.*B · 84.*B wins by 6 points/);
  expect(await copied("Copy link")).toBe("https://fit.example/i?score=84&occasion=work");
});
