import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { cannedCheck } from "../testing/canned";
import { FakeServer } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const FILE = "file:///cache/card.png";

beforeEach(() => {
  captureRef.mockReset().mockResolvedValue(FILE);
  shareAsync.mockReset().mockResolvedValue(undefined);
  setStringAsync.mockReset().mockResolvedValue(true);
  releaseCapture.mockReset();
});

const share = () => act(async () => fireEvent.press(screen.getByRole("button", { name: "Share card" })));

async function openShare(check = cannedCheck(), { server = new FakeServer({ checks: [check] }), signIn } = {}) {
  await renderApp({ server, signIn, route: { name: "Share", params: { checkId: check.id } } });
  await screen.findByLabelText(/^Preview of the card/);
  return server;
}

async function drawPhoto() {
  const image = await waitFor(() => screen.getByTestId("card-photo").findByType(Image));
  act(() => image.props.onDisplay());
}

async function choosePicture(title) {
  await press(/Choose what the card shows/);
  await press(new RegExp(title), "radio");
}

test.each([
  ["Story 9:16", 1080, 1920],
  ["Post 4:5", 1080, 1350],
])("%s is captured at its size in pixels and handed to the share sheet", async (format, width, height) => {
  const server = await openShare();
  await press(format, "radio");
  await drawPhoto();
  server.mode = "offline";
  await share();

  const unit = Platform.OS === "ios" ? PixelRatio.get() : 1;
  expect(captureRef.mock.calls[0][1]).toEqual({ format: "png", width: width / unit, height: height / unit });
  expect(shareAsync).toHaveBeenCalledWith(FILE, expect.objectContaining({ mimeType: "image/png" }));
  expect(screen.queryByRole("alert")).toBeNull();
});

test("nothing is captured before the photo is drawn", async () => {
  await openShare();
  await share();
  expect(captureRef).not.toHaveBeenCalled();
  await drawPhoto();
  await press("Post 4:5", "radio");
  await share();
  expect(captureRef).not.toHaveBeenCalled();
});

test("a double tap shares once", async () => {
  await openShare();
  await drawPhoto();
  const button = screen.getByRole("button", { name: "Share card" });
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("each file outlives its share sheet, and is removed by the next share or on leaving", async () => {
  await openShare();
  await drawPhoto();
  captureRef.mockResolvedValueOnce("file:///cache/first.png");
  await share();
  expect(releaseCapture).not.toHaveBeenCalledWith("file:///cache/first.png");
  releaseCapture.mockClear();
  await share();
  await press("Back");
  await waitFor(() => expect(releaseCapture.mock.calls).toEqual([["file:///cache/first.png"], [FILE]]));
});

test("a failure says what to do, and the next try works", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  await openShare();
  await drawPhoto();
  captureRef.mockRejectedValueOnce(new Error("Failed to snapshot view"));
  await share();
  expect(screen.getByRole("alert")).toHaveTextContent(/Try again, or use Copy as text/);
  await share();
  expect(shareAsync).toHaveBeenCalledTimes(1);
  warn.mockRestore();
});

test("choices are remembered, and a face that was not located keeps the photo off the card", async () => {
  const faceless = cannedCheck({ headBox: null });
  const check = cannedCheck();
  const server = await openShare(check, { server: new FakeServer({ checks: [check, faceless] }) });
  expect(screen.queryByTestId("face-sticker")).toBeNull();
  expect(screen.queryByText("K7M2QX9P")).toBeNull();
  await choosePicture("Hide my face");
  await press(/Add my invite code/, "checkbox");
  await press("Post 4:5", "radio");
  expect(screen.getByTestId("face-sticker")).toBeOnTheScreen();
  screen.unmount();

  await openShare(faceless, { server, signIn: false });
  expect(screen.getByRole("radio", { name: "Post 4:5" })).toBeChecked();
  expect(screen.getByText("K7M2QX9P")).toBeOnTheScreen();
  expect(screen.getByText(/couldn't find a face to hide/)).toBeOnTheScreen();
  expect(screen.queryByTestId("card-photo")).toBeNull();
});

test("a missing photo gives the palette card, which can be shared", async () => {
  const check = cannedCheck();
  const server = new FakeServer({ checks: [check] });
  server.routes["GET /media/:id"] = server.routes["GET /media/:id/thumbnail"] = () => undefined;
  await openShare(check, { server });
  await screen.findByText(/photo isn't available/);
  await share();
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("with no measured colors, the card without a photo names the pieces", async () => {
  await openShare(cannedCheck({ palette: [] }));
  await choosePicture("No photo");
  expect(screen.getByText("Navy blazer")).toBeOnTheScreen();
});

test("neither the card nor its text has the e-mail address or premium text", async () => {
  const insight = { kind: "insight", topic: "silhouette", text: "The blazer ends at the hip.", order: 0, pieceIds: [] };
  const check = cannedCheck({ feedback: [insight] });
  await openShare(check, { server: new FakeServer({ user: { isPremium: true }, checks: [check] }) });
  expect(screen.queryByText(/example\.com|ends at the hip/)).toBeNull();

  await press(/Add my invite code/, "checkbox");
  await press("Copy as text");
  await screen.findByText(/^Copied/);
  expect(setStringAsync.mock.calls[0][0].split("\n")).toEqual([
    "My outfit scored 78/100 for Work on Outfit Rating.",
    "“The navy blazer carries this to the office.”",
    "Color 70 · Fit 80 · Occasion 90 · Accessories 60",
    "Use my invite code K7M2QX9P and we both get 5 extra checks.",
  ]);
});
