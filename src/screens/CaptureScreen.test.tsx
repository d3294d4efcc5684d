import { act, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { AppState } from "react-native";
import { device, fakePhoto } from "../testing/fakeDevice";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openSettings: jest.fn() }));

const openCapture = (params = { goal: "check" }) => renderApp({ route: { name: "Capture", params } });
const submitButton = () => screen.queryByRole("button", { name: "Submit" });

async function passSeconds(seconds) {
  for (let second = 0; second < seconds; second++) await act(() => jest.advanceTimersByTimeAsync(1000));
}

jest.useFakeTimers();

test("the camera is asked for, flips, and stops once the photo is taken", async () => {
  device.cameraPermission = "undetermined";
  await openCapture();
  await press("Flip camera");
  expect(screen.getByTestId("camera")).toHaveProp("facing", "front");

  await press("Take photo");
  await screen.findByRole("button", { name: "Submit" });
  expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
});

test("a selfie starts on the front camera, with its own guide", async () => {
  await openCapture({ goal: "colorSeason" });
  await screen.findByText(/Face in the oval/);
  expect(screen.getByTestId("camera")).toHaveProp("facing", "front");
});

test("the timer can be stopped, and otherwise takes the photo after 10 seconds", async () => {
  await openCapture();
  await press("Timer: off");
  await press("Timer: 3 seconds");
  await press("Take photo");
  await passSeconds(2);
  await press("Stop timer");
  await passSeconds(12);
  expect(submitButton()).toBeNull();

  await press("Take photo");
  await passSeconds(9);
  expect(screen.getByRole("timer")).toHaveTextContent("1");
  expect(submitButton()).toBeNull();
  await passSeconds(2);
  expect(submitButton()).toBeOnTheScreen();
});

test("acceptance check 4: with the camera denied, Settings is offered and the gallery completes a check", async () => {
  device.cameraPermission = "denied";
  await openCapture();
  await screen.findByText("Camera access is off");
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalled();

  await press("Choose from gallery");
  await press("Work", "radio");
  await press("Submit");
  await screen.findByLabelText("Score 78 out of 100");
});

test("the camera starts when the user comes back from allowing it in Settings", async () => {
  device.cameraPermission = "denied";
  AppState.addEventListener.mockClear();
  await openCapture();
  await screen.findByText("Camera access is off");

  device.cameraPermission = "granted";
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

test("a bad file is named, and another can be chosen", async () => {
  device.galleryPick = () => fakePhoto(undefined, "");
  await openCapture();
  await press("Choose from gallery");
  expect(await screen.findByRole("alert")).toHaveTextContent(/That file is empty/);

  device.galleryPick = () => fakePhoto();
  await press("Choose from gallery");
  await screen.findByRole("button", { name: "Submit" });
});

test("a lapsed “Only this time” is asked for again, once", async () => {
  device.cameraPermission = device.answer = "lapsed";
  await openCapture();
  await screen.findByText("Allow the camera");
  expect(device.timesAsked).toBe(1);

  device.answer = "granted";
  await press("Allow camera");
  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

test.each(["failing", "silent"])("a %s camera cannot be shot with, and can be tried again", async (state) => {
  device.camera = state;
  await openCapture();
  await screen.findByText("Your outfit");
  expect(screen.queryByRole("button", { name: "Take photo", disabled: false })).toBeNull();
  await passSeconds(16);

  device.camera = "working";
  await press("Try the camera again");
  await press("Take photo");
  await screen.findByRole("button", { name: "Submit" });
});

test("a shot that never settles frees the buttons again", async () => {
  device.camera = "stuck";
  await openCapture();
  await press("Take photo");
  await passSeconds(11);
  expect(screen.getByRole("alert")).toHaveTextContent(/didn't take the photo/);
  await press("Choose from gallery");
  await screen.findByRole("button", { name: "Submit" });
});
