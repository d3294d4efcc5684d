import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { eveningGown, hoodieAndShorts } from "../stylist/testing/samples";
import { noOutfit, scoring } from "../testing";
import { outcome, serverForSuite, storedFiles } from "../testing/suite";

const server = serverForSuite();
const twoUploads = async (user) => ({
  a: { imageUrl: await user.upload() },
  b: { imageUrl: await user.upload() },
  occasion: "formal",
});

test("72 against 73 is a tie with a reason, for one check however often it is sent", async () => {
  const user = await server.signIn();
  server.script.nextOutfits(scoring(72), scoring(73));
  const request = { id: randomUUID(), ...(await twoUploads(user)) };
  const result = await user.ok("POST /compare", request);
  expect(result).toMatchObject({
    winner: "tie",
    a: { totalScore: 72 },
    b: { totalScore: 73 },
    differences: { fit: -1 },
  });
  expect(result.reason).not.toBe("");
  expect(await user.ok("POST /compare", request)).toEqual(result);
  expect((await user.me()).checksLeft).toBe(2);
});

test("swapping the sides swaps the result", async () => {
  const user = await server.signIn();
  server.script.nextOutfits(eveningGown, hoodieAndShorts);
  const request = await twoUploads(user);
  const first = await user.ok("POST /compare", request);
  const swapped = await user.ok("POST /compare", { ...request, a: request.b, b: request.a });
  expect(first.winner).toBe("A");
  expect(swapped).toMatchObject({ winner: "B", a: first.b, b: first.a });
  expect(swapped.differences.occasion).toBe(-first.differences.occasion);
});

test("a past check is scored for the shared occasion, and its photo then outlives it", async () => {
  const user = await server.signIn();
  server.script.nextOutfits(hoodieAndShorts);
  const past = await user.check({ occasion: "everyday" });
  const { a } = await user.ok("POST /compare", { ...(await twoUploads(user)), a: { checkId: past.id } });
  expect(a.totalScore).toBe(past.occasionTotals.formal);
  expect(a.totalScore).toBeLessThan(past.totalScore);
  await user.ok(`DELETE /checks/${past.id}`);
  expect(await storedFiles(server, a.imageUrl)).toBe(2);
});

test.each([
  ["A", [noOutfit()]],
  ["B", [scoring(70), noOutfit()]],
])("no outfit in slot %s names it and costs nothing", async (slot, steps) => {
  const user = await server.signIn();
  server.script.nextOutfits(...steps);
  const reply = await user.send("POST /compare", await twoUploads(user));
  expect([outcome(reply), reply.body.message]).toEqual(["422 no_outfit", expect.stringContaining(`Outfit ${slot}`)]);
  expect((await user.me()).checksLeft).toBe(3);
});

test("a check's id buys no comparison", async () => {
  const user = await server.signIn();
  const { id } = await user.check();
  expect(outcome(await user.send("POST /compare", { id, ...(await twoUploads(user)) }))).toBe("409 id_already_used");
});
