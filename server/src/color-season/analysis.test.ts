import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { PhotoRefusal } from "../photos/refusal";
import { SAMPLE_SEASON } from "../testing";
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
  ["502 stylist_failed", { ...SAMPLE_SEASON, bestHex: [] }],
])("%s uses neither a check nor the week", async (expected, step) => {
  const user = await server.signIn();
  server.script.nextSeasons(step, step);
  expect(outcome(await analyze(user))).toBe(expected);
  expect((await user.me()).checksLeft).toBe(3);
  expect((await user.ok("GET /color-season")).availableAt).toBeNull();
});

test("a photo that a check shows is not erased", async () => {
  const user = await server.signIn();
  const { imageUrl } = await user.check();
  await user.ok("POST /color-season", { imageUrl });
  expect(await storedFiles(server, imageUrl)).toBe(2);
});
