import { expect, test } from "vitest";
import { scoring } from "../testing";
import { serverForSuite } from "../testing/suite";
import { themeOf } from "./themes";

const server = serverForSuite();

test("no theme repeats within a month", () => {
  const days = Array.from({ length: 31 }, (_, index) => `2027-03-${String(index + 1).padStart(2, "0")}`);
  expect(new Set(days.map((day) => themeOf(day).theme)).size).toBe(31);
});

test("the challenge follows the local day, and takes a tagged check of 60 or more", async () => {
  const user = await server.signIn();
  user.headers["x-time-zone"] = "Pacific/Auckland";
  const today = () => user.ok("GET /challenge/today");
  const { id, endsAt } = await today();
  expect([id, endsAt]).toEqual(["2027-03-02", "2027-03-02T11:00:00.000Z"]);

  server.script.nextOutfits(scoring(95), scoring(59), scoring(60));
  await user.check();
  await user.check({ challengeId: id });
  expect((await today()).completed).toBe(false);
  expect((await user.check({ challengeId: id })).challengeId).toBe(id);
  expect((await today()).completed).toBe(true);

  server.clock.advance({ days: 1 });
  expect((await user.check({ challengeId: id })).challengeId).toBeNull();
  expect(await today()).toMatchObject({ id: "2027-03-03", completed: false });
});
