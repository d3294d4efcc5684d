import { join } from "node:path";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import { PACKAGE_ROOT } from "../paths";

/** The database, or a transaction on it. Inside a transaction use only `tx`: the embedded database has one connection. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** Runs at start, and again after each pause. A long one should end early once `stopping` aborts. */
export type Chore = { pauseMs: number; run(stopping: AbortSignal): Promise<unknown> };

export type Database = {
  db: Db;
  /** Upkeep that the engine does not do for itself. */
  upkeep: Chore[];
  close(): Promise<void>;
};

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;
export const MIGRATIONS = { migrationsFolder: join(PACKAGE_ROOT, "server/migrations") };

/** The row of a statement that always yields exactly one. */
export function theRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("A statement that must yield a row yielded none");
  return row;
}
