import { expect, test } from "vitest";
import { buildObservation } from "../server/src/stylist/testing/build";
import { blazerAndJeans } from "../server/src/stylist/testing/samples";
import { uniquePhoto } from "../server/src/testing";
import { browserSuite } from "./harness/suite";

const ring = (visit, score) => visit.role("img", `Score ${score} out of 100`).waitFor();
const suggestionsOf = ({ feedback }) => feedback.filter(({ change }) => change);
const checksOf = async ({ user }) => (await user.ok("GET /checks")).items;

browserSuite("Acting on a Result", {}, (app) => {
  test("a correction takes two taps, reaches a second device, and is undone from there", async () => {
    const visit = await app.visit();
    const check = await visit.runCheck();
    await visit.tap("Correct white sneakers");
    await visit.role("radio", "Running shoes").click();
    await visit.role("button", "Correct white running shoes").waitFor();
    const [{ totalScore }] = await checksOf(visit);
    await ring(visit, totalScore);
    expect([totalScore < check.totalScore, (await visit.user.me()).checksLeft]).toEqual([true, 2]);

    const second = await app.visit({ user: visit.user });
    await second.openTab("History");
    await second.tap(new RegExp(`\\b${totalScore}\\b`));
    await second.tap("Undo last");
    await ring(second, check.totalScore);
    expect(await checksOf(visit)).toEqual([check]);
  });

  test("a ticked change moves the ring without saving, and one that is not owned gives way", async () => {
    const visit = await app.visit();
    const check = await visit.runCheck();
    const [{ text, gain }] = suggestionsOf(check);
    await visit
      .role("checkbox", /Try it/)
      .first()
      .click();
    await visit
      .role("img", `Estimated score ${check.totalScore + gain} out of 100`)
      .first()
      .waitFor();
    expect(await checksOf(visit)).toEqual([check]);

    await visit.tap(`I don’t have that: ${text}`);
    await ring(visit, check.totalScore);
    const [next] = suggestionsOf((await checksOf(visit))[0]);
    expect(next.text).not.toBe(text);
    await expect.poll(() => visit.text(next.text).count()).toBe(2);
  });

  test("another voice, occasion and plan are free and add no check", async () => {
    const visit = await app.visit();
    const first = await visit.runCheck({ voice: "supportive" });
    await visit.role("radio", "Brutally honest").click();
    await visit.role("heading", first.verdict).waitFor({ state: "detached" });
    await ring(visit, first.totalScore);

    await visit.role("radio", `Formal: ${first.occasionTotals.formal} out of 100`).click();
    await ring(visit, first.occasionTotals.formal);
    await visit.role("checkbox", "Black tie").click();
    const { verdict } = await visit.user.ok(`GET /checks/${first.id}/review?plan=black-tie`);
    await visit.role("button", /^Black tie\./).waitFor();
    await visit.role("heading", verdict).waitFor();
    expect([(await visit.user.me()).checksLeft, (await checksOf(visit)).length]).toEqual([2, 1]);
  });

  test("I changed it costs a check, keeps the choices, and shows what the change did", async () => {
    const visit = await app.visit();
    await visit.tap("Check outfit");
    await visit.choosePhoto();
    await visit.role("radio", "Work").click();
    await visit.role("checkbox", "Interview").click();
    const first = await visit.resultOf(() => visit.submit({ voice: "brutal" }));

    const [{ change }] = suggestionsOf(first);
    const pieces = first.pieces.map(({ id, details }) =>
      id === change.pieceId ? { ...details, ...change.details } : details,
    );
    const { marks } = blazerAndJeans;
    app.server.script.nextOutfits(
      buildObservation({ pieces, marks: { ...marks, suits: { ...marks.suits, work: 95 } } }),
    );
    await visit.tap("I changed it");
    await visit.choosePhoto(await uniquePhoto());
    const next = await visit.resultOf(() => visit.tap("Submit"));

    expect(next).toMatchObject({ plan: "interview", voice: "brutal", before: { id: first.id } });
    await visit.role("img", "Your outfit before").waitFor();
    await visit.text(`Up ${next.totalScore - first.totalScore} points`).waitFor();
    await visit.role("group", /^Fit went from .*: No change$/).waitFor();
    await visit.role("heading", "Advice you followed").waitFor();
    expect((await visit.user.me()).checksLeft).toBe(1);
  });
});
