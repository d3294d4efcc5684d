import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { sweep } from "../app/sweep";
import { PhotoRefusal } from "../photos/refusal";
import { heldStep, SAMPLE_SEASON } from "../testing";
import { countOutcomes, outcome, serverForSuite, storedFiles, times } from "../testing/suite";

const server = serverForSuite();

/** Every attempt also proves that its selfie is gone. */
async function analyze(user, id) {
  const imageUrl = await user.upload();
  const reply = await user.send("POST /color-season", { id, imageUrl });
  expect(await storedFiles(server, imageUrl)).toBe(0);
  return reply;
}

test("costs one check, once a week, and the latest is kept", async () => {
  const [user, id] = [await server.signIn(), randomUUID()];
  expect(await user.ok("GET /color-season")).toEqual({ latest: null, availableAt: null });
  const { body: first } = await analyze(user, id);
  expect(first).toMatchObject(SAMPLE_SEASON);
  expect((await analyze(user, id)).body).toEqual(first);
  expect((await user.me()).checksLeft).toBe(2);

  server.clock.advance({ days: 6 });
  expect(outcome(await analyze(user))).toBe("402 color_season_weekly");
  expect(await user.ok("GET /color-season")).toEqual({
    latest: first,
    availableAt: expect.stringMatching("^2027-03-08"),
  });

  server.clock.advance({ days: 1 });
  server.script.nextSeasons({ ...SAMPLE_SEASON, season: "Soft Autumn" });
  await analyze(user);
  expect((await user.ok("GET /color-season")).latest.season).toBe("Soft Autumn");
});

test("simultaneous tries give a free user one analysis and a premium user all", async () => {
  const user = await server.signIn();
  expect(countOutcomes(await times(3, () => analyze(user)))).toEqual({ 200: 1, "402 color_season_weekly": 2 });
  await user.goPremium();
  expect(countOutcomes(await times(3, () => analyze(user)))).toEqual({ 200: 3 });
});

test.each([
  ["422 no_face", new PhotoRefusal("no_face", "Face the camera.")],
  ["422 poor_light", new PhotoRefusal("poor_light", "Stand by a window.")],
])("%s uses neither a check nor the week", async (expected, step) => {
  const user = await server.signIn();
  server.script.nextSeasons(step, step);
  expect(outcome(await analyze(user))).toBe(expected);
  expect((await user.me()).checksLeft).toBe(3);
  expect((await user.ok("GET /color-season")).availableAt).toBeNull();
});

const BROKEN = { ...SAMPLE_SEASON, bestHex: [] };

test("a failure costs nothing, and the same request then works and erases the selfie", async () => {
  const user = await server.signIn();
  const request = { id: randomUUID(), imageUrl: await user.upload() };
  server.script.nextSeasons(BROKEN, BROKEN);
  expect(outcome(await user.send("POST /color-season", request))).toBe("502 stylist_failed");
  const analysis = await user.ok("POST /color-season", request);
  expect(await storedFiles(server, request.imageUrl)).toBe(0);
  expect(await user.ok("POST /color-season", request)).toEqual(analysis);
  expect((await user.me()).checksLeft).toBe(2);
});

test("a cancelled request can be sent again", async () => {
  const [user, slow, cancel] = [await server.signIn(), heldStep(), new AbortController()];
  const request = { id: randomUUID(), imageUrl: await user.upload() };
  server.script.nextSeasons(slow.step);
  const attempt = user.send("POST /color-season", request, cancel.signal);
  await slow.started;
  cancel.abort();
  await expect(attempt).rejects.toThrow();
  expect(await user.ok("POST /color-season", request)).toMatchObject(SAMPLE_SEASON);
  slow.finish();
});

test("a selfie that gets no retry is gone after 5 minutes", async () => {
  const user = await server.signIn();
  const imageUrl = await user.upload();
  server.script.nextSeasons(BROKEN, BROKEN);
  await user.send("POST /color-season", { imageUrl });
  server.clock.advance({ minutes: 5 });
  await sweep(server.services);
  expect(await storedFiles(server, imageUrl)).toBe(0);
});

test("a photo that a check shows is not erased", async () => {
  const user = await server.signIn();
  const { imageUrl } = await user.check();
  await user.ok("POST /color-season", { imageUrl });
  expect(await storedFiles(server, imageUrl)).toBe(2);
});
