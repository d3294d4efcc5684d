import { mkdir, open } from "node:fs/promises";
import { dirname, resolve } from "node:path";

/** Windows cannot flush a folder. Its file system journals their changes. */
export const FOLDERS_FLUSH = process.platform !== "win32";

/** A file that was made, renamed or removed stays so after a power loss only once its folder is flushed. */
export async function flushFolder(folder: string): Promise<void> {
  if (FOLDERS_FLUSH) await flush(folder, "r");
}

export const flushFile = (file: string): Promise<void> => flush(file, "r+");

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Makes a private folder, and any missing above it, so that they survive a power loss. */
export async function makeFolder(folder: string): Promise<void> {
  const first = await mkdir(resolve(folder), { recursive: true, mode: 0o700 });
  for (let made = resolve(folder); first && made.length >= first.length; made = dirname(made)) {
    await flushFolder(dirname(made));
  }
}
