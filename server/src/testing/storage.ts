import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { copyMigratedDatabase } from "./migratedDatabase";

export type TestStorage = {
  /** The settings that point a server at it. */
  env: { DATA_DIR: string; DATABASE_URL?: string; S3_URL?: string };
  remove(): Promise<void>;
};

export async function runSql(databaseUrl: string, statements: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

/**
 * An empty place for a server's data: on PostgreSQL and S3 where the TEST_ variables name them, else embedded.
 * `warm` spares an embedded database its slow first start.
 */
export async function createTestStorage({ embedded = false, warm = false } = {}): Promise<TestStorage> {
  const postgresUrl = embedded ? undefined : process.env.TEST_DATABASE_URL;
  const bucketUrl = embedded ? undefined : process.env.TEST_S3_URL;
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const folder = await mkdtemp(join(tmpdir(), "outfit-rating-"));
  if (postgresUrl) await runSql(postgresUrl, `create database ${name}`);
  else if (warm) await copyMigratedDatabase(folder);
  return {
    env: {
      DATA_DIR: folder,
      ...(postgresUrl && { DATABASE_URL: new URL(`/${name}`, postgresUrl).href }),
      ...(bucketUrl && {
        S3_URL: `${bucketUrl}/${name}`,
        S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
        S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
      }),
    },
    async remove() {
      if (postgresUrl) await runSql(postgresUrl, `drop database ${name} with (force)`);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
