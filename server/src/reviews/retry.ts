import { ApiError } from "../http/errors";
import { PhotoRefusal } from "../photos/refusal";

/** Gives the stylist a second try, unless it refused the photo or the request was turned away or cancelled. */
export async function withOneRetry<Result>(attempt: () => Promise<Result>): Promise<Result> {
  let cause: unknown;
  for (let tries = 0; tries < 2; tries++) {
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof PhotoRefusal || error instanceof ApiError) throw error;
      cause = error;
    }
  }
  throw new ApiError(502, "stylist_failed", "The stylist couldn't finish, and you weren't charged. Please try again.", {
    cause,
  });
}
