import { checkSchema } from "@outfit-rating/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { cannedCheck } from "../../testing/canned";
import { fakeJpeg } from "../../testing/fakeDevice";
import { FakeServer } from "../../testing/fakeServer";
import { startServices } from "../../testing/startServices";
import { photoFiles } from "../photos/photoFiles";
import { CHECK_KEY_PREFIX, entries } from "./entries";
import additions from "./fixtures/version-1-additions.json";
import released from "./fixtures/version-1.json";
import { CHECKS_BUDGET } from "./savedChecks";

const version1 = { ...released, ...additions };
const restart = () => startServices(new FakeServer(), { signIn: false });
const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();

test("a store written by version 1 opens whole", async () => {
  await AsyncStorage.multiSet(Object.entries(version1).map(([name, stored]) => [name, JSON.stringify(stored)]));
  const { store } = await restart();

  for (const [name, { value }] of Object.entries(version1)) {
    const key = name.replace("outfit-rating/", "");
    const entry = key.startsWith(CHECK_KEY_PREFIX)
      ? { key, schema: checkSchema }
      : Object.values(entries).find((known) => known.key === key);
    expect({ [key]: store.read(entry) }).toMatchObject({ [key]: value });
  }
});

test("the fixture has a sample of every entry", () => {
  const names = Object.values(entries).map(({ key }) => `outfit-rating/${key}`);
  expect(Object.keys(version1)).toEqual(expect.arrayContaining(names));
});

test.each([
  ["cut short", '{"version":1,"value":{"id'],
  ["of the wrong shape", '{"version":1,"value":{"totalScore":"high"}}'],
  ["from a later version", JSON.stringify({ version: 2, value: cannedCheck() })],
])("an entry that is %s costs only itself", async (_, text) => {
  const [kept, damaged] = [cannedCheck(), cannedCheck()];
  (await startServices(new FakeServer())).cache.putChecks([kept, damaged]);
  await AsyncStorage.setItem(`outfit-rating/check/${damaged.id}`, text);

  const { cache, session } = await restart();
  expect(cache.savedChecks()).toEqual([kept]);
  expect(session.tokens()).toBeDefined();
});

test("an entry that the device fails to read costs only itself", async () => {
  const check = cannedCheck();
  (await startServices(new FakeServer())).cache.putChecks([check]);
  const warn = jest.spyOn(console, "warn").mockImplementation(() => undefined);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("Row too big"));

  const { cache, store, session } = await restart();
  expect(store.read(entries.me)).toBeUndefined();
  expect(session.tokens()).toBeDefined();
  expect(cache.savedChecks()).toEqual([check]);
  warn.mockRestore();
});

test("5,000 checks stay within the budget, which keeps the newest and the favorites", async () => {
  const { cache } = await startServices(new FakeServer());
  const checks = Array.from({ length: 5000 }, (_, age) =>
    cannedCheck({ createdAt: hoursAgo(age), favorite: age === 4999 }),
  );
  for (let start = 0; start < checks.length; start += 500) cache.putChecks(checks.slice(start, start + 500));

  const saved = (await restart()).cache.savedChecks();
  expect(saved.length).toBeGreaterThan(500);
  expect(saved).toEqual([...checks.slice(0, saved.length - 1), checks[4999]]);
  expect(JSON.stringify(saved).length).toBeLessThan(CHECKS_BUDGET);
});

test("a deleted check takes its photo along, unless another check shows it", async () => {
  const { cache } = await startServices(new FakeServer());
  const first = cannedCheck();
  const second = cannedCheck({ imageUrl: first.imageUrl });
  cache.putChecks([first, second]);
  await photoFiles.save(first.imageUrl, fakeJpeg());

  cache.forgetCheck(first.id);
  expect(await photoFiles.find(first.imageUrl)).toBeDefined();
  cache.forgetCheck(second.id);
  expect(await photoFiles.find(first.imageUrl)).toBeUndefined();
});

test("sign-out leaves nothing for the next account", async () => {
  const { cache, session, queryClient } = await startServices(new FakeServer());
  const check = cannedCheck();
  cache.putChecks([check]);
  await photoFiles.save(check.imageUrl, fakeJpeg());
  await session.end();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await photoFiles.find(check.imageUrl)).toBeUndefined();
});

test("signing in clears what an interrupted sign-out left", async () => {
  (await startServices(new FakeServer())).cache.putChecks([cannedCheck()]);
  await AsyncStorage.removeItem("outfit-rating/tokens");
  const next = await startServices(new FakeServer({ user: { id: "user-2" } }));
  expect(next.cache.savedChecks()).toEqual([]);
});
