import { screen, waitFor } from "@testing-library/react-native";
import { cannedChallenge } from "../testing/canned";
import { FakeServer } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";

const route = { name: "Challenge" } as const;

test("a check started here is tagged, and begins on the challenge's occasion", async () => {
  const server = new FakeServer();
  const challenge = cannedChallenge({ occasion: "travel" });
  server.routes["GET /challenge/today"] = () => challenge;
  await renderApp({ server, route });
  await screen.findByText("Ends at midnight");
  await press("Start the challenge");
  await press("Choose from gallery");
  await press("Submit");
  await waitFor(() => expect(server.calls("POST /checks")).toHaveLength(1));
  expect(server.calls("POST /checks")[0].body).toMatchObject({ challengeId: challenge.id, occasion: "travel" });
  await screen.findByLabelText("Score 78 out of 100");
});

test("offline it offers Retry, which can find the challenge completed", async () => {
  const server = new FakeServer();
  server.routes["GET /challenge/today"] = () => cannedChallenge({ completed: true });
  server.mode = "offline";
  await renderApp({ server, route });
  await screen.findByText("You're offline");
  server.mode = "normal";
  await press("Retry");
  await screen.findByText("Completed");
});
