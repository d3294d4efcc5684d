import { DrizzleQueryError } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { DRIZZLE_OPTIONS, MIGRATIONS, type Database, type Db } from "./database";

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 15_000;

// A lost connection also fails its query, which is where it is reported. Unheard, the event would end the process.
const ignore = (): void => {};

// A pooler such as PgBouncer lends a connection for one transaction, so no lock or setting here outlasts one.

/** Migrates the database, then lends `work` a connection whose queries have no time limit. */
export async function withMigratedConnection<Result>(
  connectionString: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS }).on("error", ignore);
  await client.connect();
  try {
    const db = drizzle(client, DRIZZLE_OPTIONS);
    // Servers that start together take turns. The migrator's own commit ends this transaction, and the lock with it.
    await client.query("begin; select pg_advisory_xact_lock(hashtext('outfit-rating migrations'))");
    await migrate(db, MIGRATIONS);
    return await work(db);
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string): Promise<Database> {
  await withMigratedConnection(connectionString, async () => {});
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  const db = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle's own version never returns the connection when BEGIN fails, so a few outages would empty the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    let suspect = false;
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(async (tx) => {
        // Frees the row locks of a server that vanished mid-transaction.
        await tx.execute(`set local idle_in_transaction_session_timeout = ${QUERY_TIMEOUT_MS}`);
        return work(tx);
      }, config);
    } catch (error) {
      suspect = error instanceof DrizzleQueryError;
      throw error;
    } finally {
      client.release(suspect);
    }
  };
  return { db, upkeep: [], close: () => pool.end() };
}
