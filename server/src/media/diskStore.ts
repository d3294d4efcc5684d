import { access, constants, readdir, readFile, stat, unlink, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { flushFolder, makeFolder } from "../flush";
import type { PhotoStore, StoredFile } from "./photoStore";

const nullIfMissing = <Result>(operation: Promise<Result>): Promise<Result | null> =>
  operation.catch((error: NodeJS.ErrnoException) => (error.code === "ENOENT" ? null : Promise.reject(error)));

async function filesIn(folder: string): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  for (const name of await readdir(folder)) {
    const stats = await nullIfMissing(stat(join(folder, name)));
    if (stats?.isFile()) files.push({ name, writtenAt: stats.mtime });
  }
  return files;
}

export const photosIn = (dataDir: string): string => join(dataDir, "photos");

export function diskStore(dataDir: string): PhotoStore {
  const root = photosIn(dataDir);
  const pathOf = (name: string): string => join(root, name.slice(0, 2), name);
  return {
    async write(name, jpeg) {
      const folder = dirname(pathOf(name));
      await makeFolder(folder);
      await writeFile(pathOf(name), jpeg, { mode: 0o600, flush: true });
      // Another write may have made the upper two, and not flushed them yet.
      await Promise.all([folder, root, dataDir].map(flushFolder));
    },
    read: (name) => nullIfMissing(readFile(pathOf(name))),
    async remove(name) {
      await nullIfMissing(unlink(pathOf(name)));
      await nullIfMissing(flushFolder(dirname(pathOf(name))));
    },
    async *list() {
      for (const entry of (await nullIfMissing(readdir(root, { withFileTypes: true }))) ?? []) {
        if (entry.isDirectory() && entry.name.length === 2) yield filesIn(join(root, entry.name));
      }
    },
    async ping() {
      await makeFolder(root);
      await access(root, constants.W_OK);
    },
  };
}
