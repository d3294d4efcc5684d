import { spawnSync } from "node:child_process";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { PACKAGE_ROOT } from "../paths";
import { readSettings } from "../settings";
import { startTestServer } from "../testing";
import { CLI } from "../testing/serverProcess";
import { runSql } from "../testing/storage";
import { storageForTest, times } from "../testing/suite";
import { moveData } from "./move";

/** What a later release might add: a table that refers to itself, with a sequence and awkward values. */
const LATER_TABLE = `create table notes (id int generated always as identity primary key, next int references notes,
  body json, tags text[], at timestamptz default now())`;
const LATER_ROWS = `insert into notes (next, body, tags)
  select 1201 - n, '{"b":  1, "a": "\\"(\\\\)é👗"}', array['', 'a,"b"', null] from generate_series(1, 1200) n`;

beforeEach(({ skip }) => {
  skip(!process.env.TEST_DATABASE_URL || !process.env.TEST_S3_URL, "TEST_DATABASE_URL or TEST_S3_URL is not set");
});

test("a move carries everything, can be repeated, and overwrites nothing", async () => {
  const [source, target] = [await storageForTest({ embedded: true, warm: true }), await storageForTest()];
  const env = { ...target.env, ...source.env };
  const move = () => moveData(readSettings(env, true), () => {});

  const old = await startTestServer({ storage: source });
  const [user, friend] = await times(2, () => old.signIn());
  await friend.ok("POST /referrals/redeem", { code: user.session.user.referralCode });
  const [, check] = [await friend.check(), await user.check()];
  await user.ok("POST /compare", { a: { checkId: check.id }, b: { imageUrl: await user.upload() }, occasion: "date" });
  const everything = () =>
    Promise.all(
      ["/me", "/checks", "/me/stats", check.imageUrl, check.thumbnailUrl].map((url) => user.ok(`GET ${url}`)),
    );
  const before = await everything();
  for (const statement of [LATER_TABLE, LATER_ROWS]) await old.services.db.execute(statement);
  await expect(move()).rejects.toThrow("Another server is using");
  await old.close();

  // A copy that arrives changed is not kept.
  await runSql(env.DATABASE_URL, LATER_TABLE.replace("body json", "body jsonb"));
  await expect(move()).rejects.toThrow("The copy of notes differs");
  await runSql(env.DATABASE_URL, `drop table notes; ${LATER_TABLE}`);

  await move();
  const [node, ...start] = CLI;
  const again = spawnSync(node, [...start, "move"], { cwd: PACKAGE_ROOT, env, encoding: "utf8" });
  expect([again.status, again.stdout]).toEqual([0, expect.stringMatching(/^6 photo files.*\n\d+ rows.*match/)]);

  const moved = await startTestServer({ storage: target });
  onTestFinished(moved.close);
  user.url = moved.url;
  expect(await everything()).toEqual(before);
  await user.check();
  await runSql(env.DATABASE_URL, "insert into notes default values");
  await expect(runSql(env.DATABASE_URL, "insert into notes (next) values (-1)")).rejects.toThrow("foreign key");
  await expect(move()).rejects.toThrow("already holds other data");
});
