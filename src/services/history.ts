import type { Check, CheckPage, CheckQuery } from "@outfit-rating/contract";

export type HistoryFilter = Pick<CheckQuery, "occasion" | "sort"> & { favorite?: true };

export const ALL_CHECKS: HistoryFilter = { sort: "date" };

export const isNarrowed = ({ occasion, favorite }: HistoryFilter): boolean => !!occasion || !!favorite;

/** What the server would list, from checks given newest first. */
export function applyFilter(checks: Check[], { occasion, favorite, sort }: HistoryFilter): Check[] {
  const kept = checks.filter((check) => (!occasion || check.occasion === occasion) && (!favorite || check.favorite));
  return sort === "score" ? kept.sort((a, b) => b.totalScore - a.totalScore) : kept;
}

/**
 * Saved checks that a page of the whole history, newest first, should have held and did not: another device
 * deleted them. `before` is the time at which the page before it ended.
 */
export function missingFromPage(saved: Check[], { items, nextCursor }: CheckPage, before?: string): Check[] {
  const listed = new Set(items.map(({ id }) => id));
  const after = nextCursor ? items.at(-1)?.createdAt : undefined;
  return saved.filter(
    ({ id, createdAt }) => !listed.has(id) && (!before || createdAt < before) && (!after || createdAt > after),
  );
}
