import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { drizzle } from "drizzle-orm/pglite";
import { expect, onTestFinished, test } from "vitest";
import { DRIZZLE_OPTIONS, MIGRATIONS } from "../db/database";
import { users } from "../db/schema";
import { dayAt } from "../quota/day";
import { mailboxOf } from "./address";

const EMAILS = ["a.b@example.com", "a.b+c+d@example.com", "a.b+c@gmail.com", "a.b@googlemail.com", "a.b@notgmail.com"];

test("the first release's users get their mailbox, and keep their day", async () => {
  const engine = await PGlite.create();
  onTestFinished(() => engine.close());
  const [first, ...later] = (await readdir(MIGRATIONS.migrationsFolder)).filter((name) => name.endsWith(".sql")).sort();
  const apply = async (name) => engine.exec(await readFile(join(MIGRATIONS.migrationsFolder, name), "utf8"));
  await apply(first);
  await engine.query(
    `insert into users (email, referral_code, day_ends_at, day_zone, checks_used, tally, created_at)
     select email, email, '2027-03-02T08:00Z', 'america/los_angeles', 3, '{}', now() from unnest($1::text[]) email`,
    [EMAILS],
  );
  for (const name of later) await apply(name);

  const rows = await drizzle(engine, DRIZZLE_OPTIONS).select().from(users);
  expect(rows.map(({ mailbox }) => mailbox)).toEqual(rows.map(({ email }) => mailboxOf(email)));
  const usedAt = (at, zone) => dayAt(rows[0], new Date(at), zone).checksUsed;
  expect(usedAt("2027-03-02T07:59Z", "america/los_angeles")).toBe(3);
  expect(usedAt("2027-03-02T08:00Z", "america/los_angeles")).toBe(0);
  expect(usedAt("2027-03-01T23:00Z", "europe/berlin")).toBe(0);
});
