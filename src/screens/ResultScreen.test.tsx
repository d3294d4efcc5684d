import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { cannedChallenge, cannedCheck } from "../testing/canned";
import { FakeServer, refuse } from "../testing/fakeServer";
import { press } from "../testing/press";
import { renderApp } from "../testing/renderApp";
import { openResult, reopenResult as open, ring } from "../testing/result";

const INSIGHTS = [
  { kind: "insight", topic: "silhouette", text: "The blazer ends at the hip.", order: 0, pieceIds: [] },
  {
    kind: "insight",
    topic: "alternative",
    text: "Try tan loafers.",
    order: 1,
    pieceIds: [],
    hex: "#b5835a",
    details: { part: "shoes", type: "loafers", color: "camel" },
  },
];

const score = () => ring(78);
const hidden = { includeHiddenElements: true };

test("shows the whole review, and how its total was reached", async () => {
  const { check } = await openResult({ framingNote: "Your shoes were out of frame." });
  for (const text of [check.verdict, check.framingNote, ...check.feedback.map(({ text }) => text)]) {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  }
  expect(screen.getByLabelText(/^Fit: 80 out of 100\. The blazer/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Formal: 58 out of 100" })).toBeOnTheScreen();
  expect(screen.getByText("77.5, rounded to 78")).toBeOnTheScreen();
});

test("leads with the first change, its gain and the piece to put on, and names the style", async () => {
  await openResult();
  expect(screen.getByRole("heading", { name: "Do this first" })).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName("Swap the sneakers for loafers. Try it: about +6");
  expect(screen.getAllByTestId("icon-brown-loafers", hidden)).toHaveLength(2);
  expect(screen.getByText("Classic style")).toBeOnTheScreen();
});

test("an outfit that is right as it is is ready", async () => {
  await openResult({ firstChange: null });
  expect(screen.getByRole("heading", { name: "You’re ready" })).toBeOnTheScreen();
  expect(screen.queryByText("Do this first")).toBeNull();
});

test.each([
  [41, "Low"],
  [62, "Fair"],
  [90, "Excellent"],
])("the ring calls %i %s", async (totalScore, word) => {
  await openResult({ totalScore });
  expect(await ring(totalScore)).toHaveTextContent(`${totalScore}${word}`);
});

test.each([
  [true, /^Challenge passed: Monochrome/],
  [false, /^Challenge not passed.*a retry still counts/],
])("a challenge check says how it went when passed is %s", async (challengePassed, words) => {
  await openResult({ challengeId: cannedChallenge().id, challengePassed });
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test("a marker highlights its piece, and a line far below brings a small photo along", async () => {
  await openResult();
  await screen.findByLabelText("Your outfit");
  fireEvent.press(screen.getByTestId("marker-outer", hidden));
  expect(screen.getByHintText("Corrects the navy blazer")).toBeOnTheScreen();
  expect(screen.getByTestId("spotlight-outer", hidden)).toBeTruthy();

  fireEvent.scroll(screen.getByTestId("review"), { nativeEvent: { contentOffset: { y: 1200 } } });
  fireEvent.press(screen.getByText("The white sneakers read as weekend."), { nativeEvent: { pageY: 500 } });
  expect(screen.queryByTestId("spotlight-outer", hidden)).toBeNull();
  expect(screen.getAllByTestId("spotlight-shoes", hidden)).toHaveLength(2);

  await press("Close the photo of: White sneakers");
  expect(screen.queryByTestId("spotlight-shoes", hidden)).toBeNull();
});

test("favorite answers before the server does, and goes back with a message when it refuses", async () => {
  const { server } = await openResult();
  let answer;
  server.routes["PATCH /checks/:id"] = () => new Promise((resolve) => (answer = resolve));
  await press("Save to favorites");
  await screen.findByRole("button", { name: "Remove from favorites" });

  await waitFor(() => expect(answer).toBeDefined());
  await act(async () => answer(refuse(500, "internal", "The server is having trouble.")));
  await screen.findByText("Your favorites didn't change. The server is having trouble.");
  await screen.findByRole("button", { name: "Save to favorites" });
});

test("another voice rewords the check without making a new one, and the device keeps it", async () => {
  const { server, check, services } = await openResult();
  server.routes["PATCH /checks/:id"] = ({ body }) => ({ ...check, ...body, verdict: "The sneakers called in sick." });
  await press("Brutally honest", "radio");
  await screen.findByText("The sneakers called in sick.");
  expect(server.calls("POST /checks")).toHaveLength(0);
  expect(services.cache.savedChecks()).toMatchObject([{ voice: "brutal" }]);
});

test("delete asks first, and keeps the check when it fails", async () => {
  const { server, services } = await openResult();
  await press("Delete");
  expect(screen.getByText(/with any comparison that it is in/)).toBeOnTheScreen();
  server.mode = "offline";
  await press("Delete check");
  await screen.findByRole("alert");
  expect(services.cache.savedChecks()).toHaveLength(1);

  server.mode = "normal";
  await press("Delete check");
  await screen.findByText("Check deleted.");
  expect([server.checks, services.cache.savedChecks()]).toEqual([[], []]);
  expect(screen.queryByLabelText("Score 78 out of 100")).toBeNull();
});

test("a free user gets one line about insights, and the insights on turning premium", async () => {
  const { server, check, services } = await openResult();
  expect(screen.getByText(/^Premium adds/)).toBeOnTheScreen();

  server.user = { ...server.user, isPremium: true, checksLeft: null };
  server.checks = [{ ...check, feedback: [...check.feedback, ...INSIGHTS] }];
  act(() => services.cache.refreshProgress());
  for (const { text } of INSIGHTS) await screen.findByText(text);
  expect(screen.getByTestId("icon-camel-loafers", hidden)).toBeTruthy();
  expect(screen.queryByText(/^Premium adds/)).toBeNull();
});

test("a saved check opens offline with its photo", async () => {
  const { server, check } = await openResult();
  await screen.findByLabelText("Your outfit");
  screen.unmount();

  server.mode = "offline";
  await open(server, check, { signIn: false });
  await score();
  expect(await screen.findByLabelText("Your outfit")).toBeOnTheScreen();
});

test("a missing photo leaves the review readable", async () => {
  const check = cannedCheck();
  const server = new FakeServer({ checks: [check] });
  server.routes["GET /media/:id"] = server.routes["GET /media/:id/thumbnail"] = () => undefined;
  await open(server, check);
  await screen.findByText("Photo unavailable");
  expect(screen.getByText(check.verdict)).toBeOnTheScreen();
});

test("a missing photo is not asked for again and again by Result and the History tile under it", async () => {
  const server = new FakeServer({ checks: [cannedCheck()] });
  const missing = () => new Promise((resolve) => setTimeout(resolve, 10));
  server.routes["GET /media/:id"] = server.routes["GET /media/:id/thumbnail"] = missing;
  await renderApp({ server, route: { name: "Tabs", params: { screen: "History" } } });
  await screen.findByText("Photo unavailable");
  await press(/\b78\b/);
  await score();
  await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  expect(server.calls("GET /media/:id").length).toBeLessThan(4);
});

test("a check that fails to load can be retried, and one that was deleted says so", async () => {
  const server = new FakeServer();
  server.mode = "offline";
  await open(server, cannedCheck());
  await screen.findByText("You're offline");
  server.mode = "normal";
  await press("Retry");
  expect(await screen.findByText("This check was deleted")).toBeOnTheScreen();
});
