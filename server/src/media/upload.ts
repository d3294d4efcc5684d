import { createHash } from "node:crypto";
import { eq } from "drizzle-orm";
import PQueue from "p-queue";
import { later } from "../calendar";
import { theRow } from "../db/database";
import { photos } from "../db/schema";
import { inspectPhoto } from "../photos/inspect";
import { makeThumbnail, redrawPhoto, type NormalizedPhoto } from "../photos/normalize";
import type { Services } from "../services";
import { withUserLock } from "../users/users";
import { eraseSoon } from "./erasure";
import { fileNameOf, photoNotFound, StoreIsDown, urlOf } from "./photos";
import { tooManyUploads } from "./receive";

/** How long an upload may wait to become a check. */
const UPLOAD_LIFE = { hours: 1 };
/** How long its files may take to write, which is also how long they can outlive a crash. */
const WRITING_TIME = { minutes: 2 };

const MOST_HEAVY_WAITING = 4;

// Decoding takes threads that file reads also need. A heavy photo may take all the memory set aside for it too, so
// those go one at a time, in a line that holds up no other.
const lightPhotos = new PQueue({ concurrency: 2 });
const heavyPhotos = new PQueue({ concurrency: 1 });

async function decodeInTurn(bytes: Buffer): Promise<NormalizedPhoto> {
  const photo = await inspectPhoto(bytes);
  if (photo.isHeavy && heavyPhotos.size >= MOST_HEAVY_WAITING) throw tooManyUploads();
  return (photo.isHeavy ? heavyPhotos : lightPhotos).add(() => redrawPhoto(photo));
}

/** Waits for both writes even if one fails, so that none lands after the clean-up. */
async function writeFiles({ photoStore }: Services, id: string, jpeg: Buffer): Promise<void> {
  const writes = [
    photoStore.write(fileNameOf(id, "full"), jpeg),
    makeThumbnail(jpeg).then((thumbnail) => photoStore.write(fileNameOf(id, "thumbnail"), thumbnail)),
  ];
  await Promise.allSettled(writes);
  await Promise.all(writes).catch((cause) => Promise.reject(new StoreIsDown(cause)));
}

/** The row comes before the files and the owner after them, so the sweep can find whatever a crash leaves. */
export async function storeUpload(services: Services, userId: string, bytes: Buffer): Promise<string> {
  const { db, now } = services;
  const { jpeg, width, height } = await decodeInTurn(bytes);
  const digest = createHash("sha256").update(jpeg).digest("base64url");
  const draft = { digest, width, height, expiresAt: later(now(), WRITING_TIME) };
  const { id } = theRow(await db.insert(photos).values(draft).returning());
  try {
    await writeFiles(services, id, jpeg);
    // Under the lock, a deletion of the account either finds this photo or has already happened.
    const owned = await withUserLock(db, userId, (tx) =>
      tx
        .update(photos)
        .set({ userId, expiresAt: later(now(), UPLOAD_LIFE) })
        .where(eq(photos.id, id))
        .returning({ id: photos.id }),
    );
    if (owned.length === 0) throw photoNotFound();
    return urlOf(id);
  } catch (error) {
    await db.update(photos).set({ expiresAt: now() }).where(eq(photos.id, id));
    // A store that has just failed is left to the sweep, rather than waited for again.
    if (!(error instanceof StoreIsDown)) await eraseSoon(services);
    throw error;
  }
}
