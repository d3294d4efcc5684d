import type { Check, CheckPage, CheckQuery, Review } from "@outfit-rating/contract";
import { and, desc, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Db } from "../db/database";
import { checks, photos, type CheckRow } from "../db/schema";
import { parseCursor } from "../http/cursor";
import { ApiError } from "../http/errors";
import { urlOf } from "../media/photos";
import type { SignedInUser } from "../users/premium";

export type FoundCheck<Row = CheckRow> = { check: Row; imageWidth: number; imageHeight: number };

/** A list has no use for the largest column. */
const { observation, ...listed } = getTableColumns(checks);
type ListedRow = Omit<CheckRow, "observation">;

const photoSize = { imageWidth: photos.width, imageHeight: photos.height };
const hasPhoto = eq(photos.id, checks.photoId);

export const isCheck = (userId: string, id: string): SQL | undefined =>
  and(eq(checks.userId, userId), eq(checks.id, id));

export const photoOf = ({
  check: { photoId },
  ...size
}: FoundCheck<ListedRow>): Pick<Check, "imageUrl" | "thumbnailUrl" | keyof typeof photoSize> => ({
  ...size,
  imageUrl: urlOf(photoId),
  thumbnailUrl: urlOf(photoId, "thumbnail"),
});

/** Every review leaves the server through here, which is where free users' insights are left out. */
export const presentReview = (review: Review, { isPremium }: SignedInUser): Review => ({
  ...review,
  feedback: review.feedback.filter(({ kind }) => isPremium || kind !== "insight"),
});

export function presentCheck(found: FoundCheck<ListedRow>, user: SignedInUser): Check {
  const { id, review, corrections, declined, before, challengeId, challengePassed, favorite, createdAt } = found.check;
  return {
    ...presentReview(review, user),
    ...photoOf(found),
    id,
    corrections,
    declined,
    before,
    challengeId,
    challengePassed,
    favorite,
    status: "complete",
    createdAt: createdAt.toISOString(),
  };
}

export async function findCheck(db: Db, userId: string, id: string): Promise<FoundCheck> {
  const [found] = await db
    .select({ check: { ...listed, observation }, ...photoSize })
    .from(checks)
    .innerJoin(photos, hasPhoto)
    .where(isCheck(userId, id));
  if (!found) throw new ApiError(404, "check_not_found", "That check isn't in your history. It may have been deleted.");
  return found;
}

// A cursor is the last row's place in the order, so it stays right as checks are added and deleted.
const cursorSchema = z.tuple([z.coerce.number().int().min(0).max(100), z.iso.datetime().startsWith("2"), z.uuid()]);

const cursorOf = ({ totalScore, createdAt, id }: ListedRow): string => `${totalScore}_${createdAt.toISOString()}_${id}`;

function after(cursor: string, sort: CheckQuery["sort"]): SQL {
  const [score, createdAt, id] = parseCursor(cursorSchema, cursor);
  return sort === "score"
    ? sql`(${checks.totalScore}, ${checks.createdAt}, ${checks.id}) < (${score}, ${createdAt}, ${id})`
    : sql`(${checks.createdAt}, ${checks.id}) < (${createdAt}, ${id})`;
}

export async function listChecks(db: Db, user: SignedInUser, query: CheckQuery): Promise<CheckPage> {
  const { occasion, favorite, sort, limit, cursor } = query;
  const rows = await db
    .select({ check: listed, ...photoSize })
    .from(checks)
    .innerJoin(photos, hasPhoto)
    .where(
      and(
        eq(checks.userId, user.id),
        occasion && eq(checks.occasion, occasion),
        favorite === undefined ? undefined : eq(checks.favorite, favorite),
        cursor ? after(cursor, sort) : undefined,
      ),
    )
    .orderBy(...(sort === "score" ? [desc(checks.totalScore)] : []), desc(checks.createdAt), desc(checks.id))
    .limit(limit + 1);
  const lastShown = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => presentCheck(row, user)),
    nextCursor: lastShown ? cursorOf(lastShown.check) : null,
  };
}
