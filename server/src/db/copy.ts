import { sql, type SQL } from "drizzle-orm";
import type { Db } from "./database";

// Tables, columns and keys come from the catalog, and each row travels as PostgreSQL's own text for it, so nothing
// here knows the schema. Both sides have run the same migrations.

const BATCH_ROWS = 500;

export type TableSummary = { table: string; rows: number; digest: string };

const rowsOf = async <Row>(db: Db, query: SQL): Promise<Row[]> => ((await db.execute(query)) as { rows: Row[] }).rows;

/** Settings that would change a row's text. */
const spellAlike = (tx: Db): Promise<unknown> =>
  tx.execute(sql`select set_config('timezone', 'UTC', true), set_config('datestyle', 'ISO', true),
    set_config('intervalstyle', 'postgres', true), set_config('extra_float_digits', '1', true),
    set_config('bytea_output', 'hex', true)`);

/** The digest is a sum of the rows' hashes, so their order does not matter. */
async function summarize(db: Db, tables: string[]): Promise<TableSummary[]> {
  const summaries: TableSummary[] = [];
  for (const table of tables) {
    const query = sql`select ${table}::text as table, count(*)::float8 as rows,
      coalesce(sum(('x' || left(md5(whole_row::text), 15))::bit(60)::bigint), 0)::text as digest
      from ${sql.raw(table)} whole_row`;
    summaries.push(...(await rowsOf<TableSummary>(db, query)));
  }
  return summaries;
}

async function copyTable(from: Db, to: Db, table: string): Promise<void> {
  const name = sql.raw(table);
  await from.execute(sql`declare moving cursor for select whole_row::text as text from ${name} whole_row`);
  for (;;) {
    const batch = await rowsOf<{ text: string }>(from, sql.raw(`fetch ${BATCH_ROWS} from moving`));
    if (batch.length === 0) break;
    const texts = sql.param(batch.map(({ text }) => text));
    await to.execute(
      sql`insert into ${name} overriding system value select * from unnest(${texts}::text[]::${name}[])`,
    );
  }
  await from.execute(sql`close moving`);
}

/** Foreign keys are set aside meanwhile, since rows may refer to each other in any order. Adding them checks every row. */
async function copyTables(from: Db, to: Db, tables: string[]): Promise<void> {
  const keys = await rowsOf<{ drop: string; add: string }>(
    from,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  const sequences = await rowsOf<{ set: string }>(
    from,
    sql`select format('select setval(%L, %s)', quote_ident(sequencename), last_value) as set
      from pg_sequences where schemaname = 'public' and last_value is not null`,
  );
  for (const { drop } of keys) await to.execute(drop);
  for (const table of tables) await copyTable(from, to, table);
  for (const { add } of keys) await to.execute(add);
  for (const { set } of sequences) await to.execute(set);
}

/** Copies every row into an empty database and compares the two, or changes nothing. An earlier copy is only compared. */
export const copyDatabase = (source: Db, target: Db): Promise<TableSummary[]> =>
  source.transaction((from) =>
    target.transaction(async (to) => {
      await Promise.all([spellAlike(from), spellAlike(to)]);
      const listing = sql`select quote_ident(tablename) as name from pg_tables where schemaname = 'public' order by 1`;
      const tables = (await rowsOf<{ name: string }>(from, listing)).map(({ name }) => name);
      const expected = await summarize(from, tables);
      const isEmpty = (await summarize(to, tables)).every(({ rows }) => rows === 0);
      if (isEmpty) await copyTables(from, to, tables);

      const found = await summarize(to, tables);
      const differing = expected.filter(({ digest }, index) => digest !== found[index]?.digest);
      if (differing.length === 0) return expected;
      if (!isEmpty) throw new Error("The database at DATABASE_URL already holds other data. Name an empty one.");
      throw new Error(`The copy of ${differing.map(({ table }) => table).join(", ")} differs, so none was kept.`);
    }),
  );
