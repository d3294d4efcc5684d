// Saves what this release stores, for every later release to open. Run it once for each release, with
// TEST_DATABASE_URL set: node --import tsx server/src/testing/makeFixture.ts [RELEASE]
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { cp, mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { PACKAGE_ROOT } from "../paths";
import { VERSION } from "../version";
import { startTestServer } from "./server";
import { createTestStorage } from "./storage";

const folder = join(PACKAGE_ROOT, "server/fixtures", process.argv[2] ?? VERSION);
const env = { AUTH_SECRET: "a secret for this fixture and nothing else", S3_URL: "" };
const at = "2027-01-15T12:00:00Z";

const storage = await createTestStorage();
if (!storage.env.DATABASE_URL) throw new Error("Set TEST_DATABASE_URL");
const server = await startTestServer({ storage, env });
server.clock.set(at);

const [user, inviter] = [await server.signIn("user@example.com"), await server.signIn("inviter@example.com")];
await user.ok("PATCH /me", { displayName: "Zoë", defaultVoice: "brutal", reminderTime: "08:30", onboarded: true });
await user.ok("POST /referrals/redeem", { code: inviter.session?.user.referralCode });
await user.goPremium();
const { id, imageUrl, thumbnailUrl } = await user.check({ plan: "interview", challengeId: at.slice(0, 10) });
await user.ok(`PATCH /checks/${id}`, {
  favorite: true,
  corrections: [{ pieceId: "top", details: { color: "cream" } }, { details: { part: "extra", type: "belt" } }],
  declined: [{ pieceId: "shoes", details: { type: "loafers" } }],
});
await user.check({ after: id });
const comparison = { id: randomUUID(), a: { checkId: id }, b: { imageUrl: await user.upload() }, occasion: "date" };
await user.ok("POST /compare", comparison);
await user.ok("POST /color-season", { imageUrl: await user.upload() });

const exchanges: object[] = [
  { route: "POST /compare", body: comparison, reply: await user.ok("POST /compare", comparison) },
];
for (const path of ["/me", "/me/stats", "/checks", "/color-season"]) {
  exchanges.push({ route: `GET ${path}`, reply: await user.ok(`GET ${path}`) });
}
await server.close();

await mkdir(folder);
const dump = execFileSync("pg_dump", ["--inserts", "--no-owner", "--no-privileges", storage.env.DATABASE_URL]);
// Without its comments and psql commands, the dump loads into the embedded database too.
await writeFile(join(folder, "database.sql"), `${dump}`.replace(/^(--.*|\\.*|)\n/gm, ""));
await cp(join(storage.env.DATA_DIR, "photos"), join(folder, "photos"), { recursive: true });
const expected = {
  env,
  at,
  email: user.session?.user.email,
  checkId: id,
  photoUrls: [imageUrl, thumbnailUrl],
  exchanges,
};
await writeFile(join(folder, "expected.json"), JSON.stringify(expected, null, 2));
await storage.remove();
