import type { Comparison, ComparisonPage, PageQuery } from "@outfit-rating/contract";
import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Db } from "../db/database";
import { comparisons } from "../db/schema";
import { parseCursor } from "../http/cursor";
import { ApiError } from "../http/errors";

export const isComparison = (userId: string, id: string): SQL | undefined =>
  and(eq(comparisons.userId, userId), eq(comparisons.id, id));

export const comparisonNotFound = (): ApiError =>
  new ApiError(404, "comparison_not_found", "That comparison isn't here. It may have been deleted.");

export async function findComparison(db: Db, userId: string, id: string): Promise<Comparison | undefined> {
  const [found] = await db.select().from(comparisons).where(isComparison(userId, id));
  return found?.result;
}

const cursorSchema = z.tuple([z.iso.datetime().startsWith("2"), z.uuid()]);

function olderThan(cursor: string): SQL {
  const [createdAt, id] = parseCursor(cursorSchema, cursor);
  return sql`(${comparisons.createdAt}, ${comparisons.id}) < (${createdAt}, ${id})`;
}

export async function listComparisons(db: Db, userId: string, { limit, cursor }: PageQuery): Promise<ComparisonPage> {
  const rows = await db
    .select()
    .from(comparisons)
    .where(and(eq(comparisons.userId, userId), cursor ? olderThan(cursor) : undefined))
    .orderBy(desc(comparisons.createdAt), desc(comparisons.id))
    .limit(limit + 1);
  const items = rows.slice(0, limit).map(({ result }) => result);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${last.createdAt}_${last.id}` : null };
}
