import { inArray, min } from "drizzle-orm";
import { later } from "../calendar";
import { photos, users } from "../db/schema";
import type { Services } from "../services";
import { idOfFile } from "./photos";
import type { StoredFile } from "./photoStore";

/** Time to notice that the wrong backup was restored. The right one brings its own rows, which ends the wait. */
const GRACE = { days: 7 };

async function unnamedAmong({ db }: Services, files: StoredFile[]): Promise<{ id: string; writtenAt: Date }[]> {
  const found = files.flatMap(({ name, writtenAt }) => {
    const id = idOfFile(name);
    return id ? { id, writtenAt } : [];
  });
  const ids = [...new Set(found.map(({ id }) => id))];
  const rows = await db.select({ id: photos.id }).from(photos).where(inArray(photos.id, ids));
  const named = new Set(rows.map(({ id }) => id));
  return found.filter(({ id }) => !named.has(id));
}

/**
 * Gives each file that no row names an ownerless row, so that the sweep erases it. A file older than every account is
 * left alone: it means that this is not its database, as when a server starts before a restore has finished.
 */
export async function markStrays(services: Services, stopping?: AbortSignal): Promise<void> {
  const { db, photoStore, now, log } = services;
  const [oldest] = await db.select({ at: min(users.createdAt) }).from(users);
  const counts = { marked: 0, olderThanEveryAccount: 0 };
  for await (const files of photoStore.list()) {
    if (stopping?.aborted) return;
    const unnamed = await unnamedAmong(services, files);
    const strays = unnamed.filter(({ writtenAt }) => oldest?.at && writtenAt >= oldest.at);
    for (const { id } of strays) {
      const row = { id, digest: "", width: 0, height: 0, expiresAt: later(now(), GRACE) };
      await db.insert(photos).values(row).onConflictDoNothing();
    }
    counts.marked += strays.length;
    counts.olderThanEveryAccount += unnamed.length - strays.length;
  }
  if (counts.marked + counts.olderThanEveryAccount > 0) log.warn(counts, "photo files that the database does not name");
}
