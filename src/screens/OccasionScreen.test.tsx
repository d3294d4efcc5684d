import { screen } from "@testing-library/react-native";
import { cannedChallenge } from "../testing/canned";
import { FakeServer } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

async function openOccasion(choices, server) {
  const app = await renderApp({ server, route: { name: "Capture", params: { goal: "check", ...choices } } });
  await press("Choose from gallery");
  return app;
}

test("going back for another photo keeps the occasion, plan and voice", async () => {
  const { server } = await openOccasion();
  await press("Date", "radio");
  await press("Dinner", "checkbox");
  await press("Brutally honest", "radio");
  await press("Back");
  await press("Choose from gallery");
  await press("Submit");
  await screen.findByLabelText(/^Score/);
  expect(server.calls("POST /checks")[0].body).toMatchObject({ occasion: "date", plan: "dinner", voice: "brutal" });
});

test("another occasion drops the plan", async () => {
  const { server } = await openOccasion({ occasion: "work", plan: "interview" });
  await press("Party", "radio");
  await press("Submit");
  await screen.findByLabelText(/^Score/);
  expect(server.calls("POST /checks")[0].body).toMatchObject({ occasion: "party", plan: null });
});

test("leaving a challenge's occasion says that the check will not count", async () => {
  const [server, challenge] = [new FakeServer(), cannedChallenge({ occasion: "work" })];
  server.routes["GET /challenge/today"] = () => challenge;
  await openOccasion({ challengeId: challenge.id, occasion: "work" }, server);
  await screen.findByText("Counts for today’s challenge: Monochrome.");
  await press("Date", "radio");
  expect(await screen.findByText(/^Monochrome is for Work, so this check won’t count/)).toBeOnTheScreen();
});
