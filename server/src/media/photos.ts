import { and, eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { photos, type PhotoRow } from "../db/schema";
import { idParams } from "../http/api";
import { ApiError } from "../http/errors";
import type { Services } from "../services";

export const PHOTO_SIZES = ["full", "thumbnail"] as const;
type PhotoSize = (typeof PHOTO_SIZES)[number];

export const fileNameOf = (id: string, size: PhotoSize): string => `${id}.${size}.jpg`;

/** Undefined for a file that is not one of our photos. */
export function idOfFile(name: string): string | undefined {
  const id = idParams.safeParse({ id: name.split(".")[0] }).data?.id.toLowerCase();
  return id && PHOTO_SIZES.some((size) => name === fileNameOf(id, size)) ? id : undefined;
}

export const urlOf = (id: string, size: PhotoSize = "full"): string =>
  size === "full" ? `/media/${id}` : `/media/${id}/thumbnail`;

export class StoreIsDown extends ApiError {
  constructor(cause: unknown) {
    const message = "Photo storage isn't answering, and you weren't charged. Please try again soon.";
    super(503, "storage_unavailable", message, { cause });
  }
}

export const photoNotFound = (): ApiError =>
  new ApiError(404, "photo_not_found", "That photo is no longer here. Please choose it again.");

const ownedBy = (userId: string, id: string): ReturnType<typeof and> =>
  and(eq(photos.id, id), eq(photos.userId, userId));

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
  const jpeg = await photoStore.read(fileNameOf(id, size)).catch((cause) => Promise.reject(new StoreIsDown(cause)));
  if (!jpeg) throw photoNotFound();
  return jpeg;
}

/** Saves the photo from the sweep, or throws if the sweep or a deletion came first. */
export async function keepPhoto(tx: Db, userId: string, id: string): Promise<void> {
  const kept = await tx.update(photos).set({ expiresAt: null }).where(ownedBy(userId, id)).returning({ id: photos.id });
  if (kept.length === 0) throw photoNotFound();
}
