import { DrizzleQueryError } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { DRIZZLE_OPTIONS, MIGRATIONS, type Database } from "./database";

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 15_000;

// A lost connection also fails its query, which is where it is reported. Unheard, the event would end the process.
const ignore = (): void => {};

async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS }).on("error", ignore);
  await client.connect();
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('outfit-rating migrations'))");
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string): Promise<Database> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Frees the row locks of a server that vanished mid-transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  const db = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle's own version never returns the connection when BEGIN fails, so a few outages would empty the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    let suspect = false;
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(work, config);
    } catch (error) {
      suspect = error instanceof DrizzleQueryError;
      throw error;
    } finally {
      client.release(suspect);
    }
  };
  return { db, close: () => pool.end() };
}
