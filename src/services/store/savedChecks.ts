import { checkSchema, type Check } from "@outfit-rating/contract";
import { pastBudget } from "./budget";
import { CHECK_KEY_PREFIX } from "./entries";
import type { LocalStore } from "./localStore";

/** In characters. Android's store holds 6 MB in all, and SQLite's pages can double what the text takes. */
export const CHECKS_BUDGET = 2_000_000;

const readCheck = (store: LocalStore, key: string): Check | undefined => store.read({ key, schema: checkSchema });

export function readSavedChecks(store: LocalStore): Check[] {
  return store
    .list(CHECK_KEY_PREFIX)
    .flatMap(({ key }) => readCheck(store, key) ?? [])
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** Drops what is over the budget: unreadable entries first, then the oldest. A favorite counts as a year newer. */
export function trimSavedChecks(store: LocalStore): Promise<void> {
  const saved = store.list(CHECK_KEY_PREFIX);
  if (saved.reduce((sum, { length }) => sum + length, 0) <= CHECKS_BUDGET) return Promise.resolve();

  const ranked = saved.map((slot) => ({ ...slot, worth: worthOf(readCheck(store, slot.key)) }));
  ranked.sort((a, b) => b.worth - a.worth);
  return store.remove(pastBudget(ranked, ({ length }) => length, CHECKS_BUDGET).map(({ key }) => key));
}

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const worthOf = (check: Check | undefined): number =>
  check ? Date.parse(check.createdAt) + (check.favorite ? YEAR_MS : 0) : 0;
