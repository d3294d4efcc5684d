import { existsSync } from "node:fs";
import { copyDatabase } from "../db/copy";
import { clusterIn, openEmbedded } from "../db/embedded";
import { withMigratedConnection } from "../db/postgres";
import { copyPhotos } from "../media/copy";
import { diskStore, photosIn } from "../media/diskStore";
import { createPhotoStore } from "../media/photoStore";
import type { Settings } from "../settings";

/** Copies what DATA_DIR holds to the database and the bucket that the settings name, and reports each part verified. */
export async function moveData(settings: Settings, report: (line: string) => void): Promise<void> {
  const { DATA_DIR, DATABASE_URL, S3_URL } = settings;
  if (!DATABASE_URL && !S3_URL) throw new Error("Set DATABASE_URL, S3_URL or both, to say where the data should go.");
  const hasDatabase = existsSync(clusterIn(DATA_DIR));
  if (!hasDatabase && !(S3_URL && existsSync(photosIn(DATA_DIR)))) {
    throw new Error(`There is nothing to move in ${DATA_DIR}. Set DATA_DIR to the server's folder.`);
  }

  // Opening it takes the folder's lock, so no server is running on it.
  const embedded = hasDatabase ? await openEmbedded(DATA_DIR) : null;
  try {
    // Photos first, so that the new database never names one that is not there.
    if (S3_URL) {
      const count = await copyPhotos(diskStore(DATA_DIR), createPhotoStore(settings));
      report(`${count} photo files are in the bucket, and match byte for byte.`);
    }
    if (embedded && DATABASE_URL) {
      const tables = await withMigratedConnection(DATABASE_URL, (target) => copyDatabase(embedded.db, target));
      const count = tables.reduce((sum, { rows }) => sum + rows, 0);
      report(`${count} rows of ${tables.length} tables are in PostgreSQL, and their checksums match.`);
    }
  } finally {
    await embedded?.close();
  }
  const originals = [S3_URL && photosIn(DATA_DIR), embedded && DATABASE_URL && clusterIn(DATA_DIR)];
  report(`Start the server with these settings. Once it works, delete ${originals.filter(Boolean).join(" and ")}.`);
}
