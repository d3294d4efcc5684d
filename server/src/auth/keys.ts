import { createHmac, randomBytes } from "node:crypto";
import { theRow, type Db } from "../db/database";
import { demoSecrets } from "../db/schema";

export type Keys = {
  tokenKey: Uint8Array;
  /** A keyed hash: it recognizes a value again, and without the secret cannot be searched for it. */
  fingerprint(...parts: string[]): string;
};

/** Kept in the database, so that a demo's users stay signed in across restarts. */
async function demoSecret(db: Db): Promise<string> {
  const rows = await db
    .insert(demoSecrets)
    .values({ name: "auth", value: randomBytes(32).toString("hex") })
    .onConflictDoUpdate({ target: demoSecrets.name, set: { name: "auth" } })
    .returning();
  return theRow(rows).value;
}

export async function loadKeys(db: Db, configuredSecret: string | undefined): Promise<Keys> {
  const secret = configuredSecret ?? (await demoSecret(db));
  const hash = (...parts: string[]): Buffer => createHmac("sha256", secret).update(JSON.stringify(parts)).digest();
  return { tokenKey: hash("tokens"), fingerprint: (...parts) => hash("fingerprint", ...parts).toString("base64url") };
}
