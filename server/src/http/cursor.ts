import type { z } from "zod";
import { ApiError } from "./errors";

/** A cursor is the last row's place in a list's order, its parts joined by underscores. */
export function parseCursor<Parts>(schema: z.ZodType<Parts>, cursor: string): Parts {
  const { data } = schema.safeParse(cursor.split("_"));
  if (!data) throw new ApiError(400, "invalid_request", "cursor must be the nextCursor of an earlier page.");
  return data;
}
