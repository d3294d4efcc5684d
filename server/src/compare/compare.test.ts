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

test("a past check is scored for the shared occasion", async () => {
  const user = await server.signIn();
  server.script.nextOutfits(hoodieAndShorts);
  const past = await user.check({ occasion: "everyday" });
  const { a } = await user.ok("POST /compare", { ...(await twoUploads(user)), a: { checkId: past.id } });
  expect(a.totalScore).toBe(past.occasionTotals.formal);
  expect(a.totalScore).toBeLessThan(past.totalScore);
  const { imageUrl, thumbnailUrl, imageWidth, imageHeight, headBox } = past;
  expect(a).toMatchObject({ checkId: past.id, imageUrl, thumbnailUrl, imageWidth, imageHeight, headBox });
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

test("one outfit in both slots is refused, and costs nothing", async () => {
  const user = await server.signIn();
  const { id, imageUrl } = await user.check();
  for (const b of [{ checkId: id }, { checkId: id.toUpperCase() }, { imageUrl }]) {
    const reply = await user.send("POST /compare", { a: { checkId: id }, b, occasion: "work" });
    expect(outcome(reply)).toBe("400 same_outfit");
  }
  expect((await user.me()).checksLeft).toBe(2);
});

test("comparisons are listed newest first, a page at a time, and open as they were", async () => {
  const user = await server.signIn();
  const made = [];
  for (let count = 0; count < 3; count++) {
    server.clock.advance({ seconds: 1 });
    made.unshift(await user.ok("POST /compare", await twoUploads(user)));
  }
  const { items, nextCursor } = await user.ok("GET /comparisons?limit=2");
  expect(items).toEqual(made.slice(0, 2));
  expect(await user.ok(`GET /comparisons?cursor=${nextCursor}`)).toEqual({ items: made.slice(2), nextCursor: null });
  expect(await user.ok(`GET /comparisons/${made[0].id}`)).toEqual(made[0]);
  expect(outcome(await user.send("GET /comparisons?cursor=soon"))).toBe("400 invalid_request");
});

test("deleting a comparison erases its own photo, spares a check's, and gives nothing back", async () => {
  const user = await server.signIn();
  const past = await user.check();
  const request = { id: randomUUID(), ...(await twoUploads(user)), a: { checkId: past.id } };
  const { id, a, b } = await user.ok("POST /compare", request);
  await user.ok(`DELETE /comparisons/${id}`);

  expect([await storedFiles(server, a.imageUrl), await storedFiles(server, b.imageUrl)]).toEqual([2, 0]);
  for (const method of ["GET", "DELETE"]) {
    expect(outcome(await user.send(`${method} /comparisons/${id}`))).toBe("404 comparison_not_found");
  }
  expect(outcome(await user.send("POST /compare", request))).toBe("409 id_already_used");
  expect((await user.me()).checksLeft).toBe(1);
});
