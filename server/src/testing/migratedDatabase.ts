import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, readFile, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { MIGRATIONS } from "../db/database";
import { openEmbedded } from "../db/embedded";
import { PACKAGE_ROOT } from "../paths";

const CACHE = join(PACKAGE_ROOT, "node_modules/.cache/test-databases");
const DRIVER_FILES = ["node_modules/@electric-sql/pglite/package.json", "server/src/db/embedded.ts"];

async function templateFolder(): Promise<string> {
  const hash = createHash("sha256").update(JSON.stringify(readMigrationFiles(MIGRATIONS)));
  for (const file of DRIVER_FILES) hash.update(await readFile(join(PACKAGE_ROOT, file)));
  return join(CACHE, hash.digest("hex"));
}

/** Made aside and renamed, since several test processes may be making it at once. The first to finish wins. */
async function makeTemplate(folder: string): Promise<void> {
  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(`${folder}-`);
  await (await openEmbedded(draft)).close();
  await rename(draft, folder).catch(() => rm(draft, { recursive: true }));
}

/** Fills a data folder as a first start would. Creating an embedded database takes seconds, and copying one does not. */
export async function copyMigratedDatabase(dataDir: string): Promise<void> {
  const template = await templateFolder();
  if (!existsSync(template)) await makeTemplate(template);
  await cp(template, dataDir, { recursive: true });
}
