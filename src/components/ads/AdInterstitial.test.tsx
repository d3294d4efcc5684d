import { screen } from "@testing-library/react-native";
import { FakeServer } from "../../testing/fakeServer";
import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

const adIsShown = () => screen.queryByText("An ad would show here", { includeHiddenElements: true }) !== null;

async function finishCheck(startButton: string) {
  await press(startButton);
  await screen.findByRole("button", { name: "Choose from gallery" });
  expect(adIsShown()).toBe(false);
  await press("Choose from gallery");
  await press("Work", "radio");
  await press("Submit");
  await screen.findByLabelText("Score 78 out of 100");
  expect(adIsShown()).toBe(false);
}

async function adOnLeavingResult() {
  await press("Back");
  const shown = adIsShown();
  if (shown) await press("Continue");
  return shown;
}

test("a free user gets one interstitial in three results, and never over a score or the camera", async () => {
  await renderApp({ server: new FakeServer({ user: { bonusChecks: 9 } }) });
  await finishCheck("Check outfit");
  await finishCheck("Check another");
  expect(await adOnLeavingResult()).toBe(false);
  await finishCheck("Check outfit");
  await finishCheck("Check another");
  expect(await adOnLeavingResult()).toBe(true);
  await finishCheck("Check outfit");
  expect(await adOnLeavingResult()).toBe(false);
});
