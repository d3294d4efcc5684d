import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { cannedCheck } from "../testing/canned";
import { press } from "../testing/press";
import { openResult, reopenResult, ring } from "../testing/result";

const lastChange = (server) => server.calls("PATCH /checks/:id").at(-1).body;
const tick = (text) => fireEvent.press(screen.getAllByRole("checkbox", { name: text }).at(-1));
const estimate = (score) => screen.findAllByLabelText(`Estimated score ${score} out of 100`);

/** Each correction adds 3 points. */
function scoreCorrections(server, check) {
  server.routes["PATCH /checks/:id"] = ({ body }) =>
    (server.checks[0] = { ...check, ...body, totalScore: 78 + 3 * (body.corrections?.length ?? 0) });
}

describe("correcting", () => {
  test("takes two taps, moves the score, and can be undone", async () => {
    const { server, check } = await openResult();
    scoreCorrections(server, check);
    await press("Correct navy blazer");
    await press("Black", "radio");
    await ring(81);
    expect(lastChange(server)).toEqual({ corrections: [{ pieceId: "outer", details: { color: "black" } }] });
    await screen.findByText("Corrected. Work goes from 78 to 81.");

    await press("Undo");
    await ring(78);
    expect(lastChange(server)).toEqual({ corrections: [] });
  });

  test("a piece can be removed and added, and that is still there after a restart offline", async () => {
    const { server, check } = await openResult();
    scoreCorrections(server, check);
    await press("Correct white sneakers");
    await press("Remove this piece");
    await ring(81);
    await press("Add a piece");
    await press("Accessory: More");
    await press("Tie", "radio");
    await ring(84);
    expect(lastChange(server).corrections).toEqual([
      { pieceId: "shoes", details: null },
      { details: { part: "extra", type: "tie" } },
    ]);

    screen.unmount();
    server.mode = "offline";
    await reopenResult(server, check, { signIn: false });
    await ring(84);
    await press("Undo last");
    await screen.findByText(/^Nothing changed/);
    expect(screen.getByText("Scored with 2 corrections")).toBeOnTheScreen();
  });

  test("offline, the sheet says so and the check stays as saved", async () => {
    const { server, services } = await openResult();
    await press("Correct navy blazer");
    server.mode = "offline";
    await press("Closed", "radio");
    expect(await screen.findByRole("alert")).toHaveTextContent(/^Nothing changed/);
    expect(screen.getByRole("radio", { name: "Open", checked: true })).toBeOnTheScreen();
    expect(services.cache.savedChecks()).toMatchObject([{ totalScore: 78, corrections: [] }]);
  });

  test("a check stored without details is looked at again only when asked", async () => {
    const pieces = cannedCheck().pieces.map(({ details, guesses, ...piece }) => piece);
    const { server, check } = await openResult({ pieces });
    server.routes["PATCH /checks/:id"] = () => cannedCheck({ id: check.id });
    await press("Correct navy blazer");
    expect(server.calls("PATCH /checks/:id")).toEqual([]);
    await press("Look again");
    expect(await screen.findByRole("radio", { name: "Blazer", checked: true })).toBeOnTheScreen();
  });
});

describe("trying changes", () => {
  test("one shows its gain even offline, two are worked out together, and nothing is saved", async () => {
    const { server, check, services } = await openResult();
    server.routes["POST /checks/:id/estimate"] = () => ({ ...check, totalScore: 85 });
    server.mode = "offline";
    tick(/loafers/);
    await estimate(84);
    expect(screen.getByText("Estimate, not saved")).toBeOnTheScreen();

    server.mode = "normal";
    tick(/^Button/);
    await estimate(85);
    expect(server.calls("POST /checks/:id/estimate")[0].body.changes).toHaveLength(2);
    await press("Stop trying changes");
    await ring(78);
    expect([server.calls("PATCH /checks/:id"), services.cache.savedChecks()[0].totalScore]).toEqual([[], 78]);
  });

  test("two that cannot be worked out say so", async () => {
    const { server } = await openResult();
    server.mode = "offline";
    tick(/loafers/);
    tick(/^Button/);
    expect(await screen.findByText(/^These changes couldn't be added up/)).toBeOnTheScreen();
  });

  test("one that the user does not have gives way to the next best", async () => {
    const { server, check } = await openResult();
    const swap = check.feedback.find(({ effort }) => effort === "swap");
    const next = { ...swap, text: "Try ankle boots.", change: { pieceId: "shoes", details: { type: "ankleboots" } } };
    server.routes["PATCH /checks/:id"] = ({ body }) => ({ ...check, ...body, feedback: [next] });
    tick(/loafers/);
    await press(/^I don’t have that/);
    await screen.findAllByText("Try ankle boots.");
    expect(lastChange(server)).toEqual({ declined: [swap.change] });
    await ring(78);
  });
});

describe("another occasion", () => {
  test("is read in full with a plan, for free and without saving", async () => {
    const { server, check } = await openResult();
    server.routes["GET /checks/:id/review"] = ({ query }) => ({
      ...check,
      ...Object.fromEntries(query),
      totalScore: query.has("plan") ? 80 : 74,
      verdict: `Fine for ${query.get("plan") ?? query.get("occasion")}.`,
    });
    await press("Date: 74 out of 100", "radio");
    await screen.findByText("Fine for date.");
    await press("Coffee", "checkbox");
    await ring(80);
    await press("Back to Work");
    await ring(78);
    expect([...server.calls("POST /checks"), ...server.calls("PATCH /checks/:id")]).toEqual([]);
  });

  test("offline, says so and keeps the saved review", async () => {
    const { server } = await openResult();
    server.mode = "offline";
    await press("Date: 74 out of 100", "radio");
    await screen.findByText(/^That review didn't load/);
    expect(screen.getByRole("radio", { name: "Work: 78 out of 100", checked: true })).toBeOnTheScreen();

    server.mode = "normal";
    await press("Date: 74 out of 100", "radio");
    await screen.findByText("Saved for Work");
  });
});

describe("I changed it", () => {
  test("sends a new photo with the same occasion, plan, voice and challenge", async () => {
    const choices = { occasion: "date", plan: "dinner", voice: "brutal", challengeId: "2027-01-06" };
    const { server, check } = await openResult(choices);
    fireEvent.press(screen.getAllByRole("button", { name: "I changed it" })[0]);
    await press("Choose from gallery");
    await press("Submit");
    await waitFor(() => expect(server.checks).toHaveLength(2));
    await ring(78);
    expect(server.calls("POST /checks")[0].body).toMatchObject({ ...choices, after: check.id });
  });

  test("its Result shows both photos and each change, and calls a small one none", async () => {
    const earlier = cannedCheck({ totalScore: 70 });
    const categories = earlier.categories.map((each) => ({
      ...each,
      score: each.score - (each.category === "occasion" ? 24 : 1),
    }));
    const [blazer, sneakers] = earlier.pieces;
    const loafers = { ...sneakers, details: { part: "shoes", type: "loafers", color: "black" } };
    const feedback = earlier.feedback.filter(({ kind }) => kind === "suggestion");
    await openResult({ before: { ...earlier, categories, feedback }, pieces: [blazer, loafers], feedback: [] });
    expect(await screen.findByLabelText("Your outfit before")).toBeOnTheScreen();
    expect(screen.getByText("Up 8 points")).toBeOnTheScreen();
    expect(screen.getByLabelText("Occasion went from 66 to 90: +24")).toBeOnTheScreen();
    expect(screen.getByLabelText("Fit went from 79 to 80: No change")).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Advice|Swap|Button)/).map(({ props }) => props.children)).toEqual([
      "Advice you followed",
      "Swap the sneakers for loafers.",
      "Advice that is left",
      "Button the navy blazer.",
    ]);
  });
});
