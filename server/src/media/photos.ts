import { createHash } from "node:crypto";
import { and, eq } from "drizzle-orm";
import PQueue from "p-queue";
import { later } from "../calendar";
import { theRow, type Db } from "../db/database";
import { photos, type PhotoRow } from "../db/schema";
import { idParams } from "../http/api";
import { ApiError } from "../http/errors";
import { makeThumbnail, normalizePhoto } from "../photos/normalize";
import type { Services } from "../services";

/** How long an upload may wait to become a check. */
const UPLOAD_LIFE = { hours: 1 };

/** The largest photo allowed can take 500 MB to decode, on a thread that file reads and token checks also need. */
const decoding = new PQueue({ concurrency: 2 });

export const PHOTO_SIZES = ["full", "thumbnail"] as const;
type PhotoSize = (typeof PHOTO_SIZES)[number];

export const fileNameOf = (id: string, size: PhotoSize): string => `${id}.${size}.jpg`;
export const urlOf = (id: string, size: PhotoSize = "full"): string =>
  size === "full" ? `/media/${id}` : `/media/${id}/thumbnail`;

const photoNotFound = (): ApiError =>
  new ApiError(404, "photo_not_found", "That photo is no longer here. Please choose it again.");

const ownedBy = (userId: string, id: string): ReturnType<typeof and> =>
  and(eq(photos.id, id), eq(photos.userId, userId));

/** The row comes before the files and the owner after them, so the sweep can find whatever a crash leaves. */
export async function storeUpload({ db, photoStore, now }: Services, userId: string, bytes: Buffer): Promise<string> {
  const { jpeg, width, height } = await decoding.add(() => normalizePhoto(bytes));
  const digest = createHash("sha256").update(jpeg).digest("base64url");
  const expiresAt = later(now(), UPLOAD_LIFE);
  const { id } = theRow(await db.insert(photos).values({ digest, width, height, expiresAt }).returning());
  await Promise.all([
    photoStore.write(fileNameOf(id, "full"), jpeg),
    makeThumbnail(jpeg).then((thumbnail) => photoStore.write(fileNameOf(id, "thumbnail"), thumbnail)),
  ]);
  await db.update(photos).set({ userId }).where(eq(photos.id, id));
  return urlOf(id);
}

/** Another user's photo looks the same as none. */
export async function findPhoto(db: Db, userId: string, id: string): Promise<PhotoRow> {
  const [photo] = await db.select().from(photos).where(ownedBy(userId, id));
  if (!photo) throw photoNotFound();
  return photo;
}

/** An `imageUrl` is only ever a name. Nothing is fetched from it. */
export function photoIdOf(imageUrl: string): string {
  const { data } = idParams.safeParse({ id: /^\/media\/([^/]+)$/.exec(imageUrl)?.[1] });
  if (!data) throw new ApiError(400, "invalid_request", "imageUrl must be one that POST /media returned.");
  return data.id;
}

export async function readPhoto({ photoStore }: Services, id: string, size: PhotoSize = "full"): Promise<Buffer> {
  const jpeg = await photoStore.read(fileNameOf(id, size));
  if (!jpeg) throw photoNotFound();
  return jpeg;
}

/** Saves the photo from the sweep, or throws if the sweep or a deletion came first. */
export async function keepPhoto(tx: Db, userId: string, id: string): Promise<void> {
  const kept = await tx.update(photos).set({ expiresAt: null }).where(ownedBy(userId, id)).returning({ id: photos.id });
  if (kept.length === 0) throw photoNotFound();
}
