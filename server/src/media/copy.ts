import PQueue from "p-queue";
import { idOfFile } from "./photos";
import type { PhotoStore } from "./photoStore";

const FILES_AT_ONCE = 8;

async function copyFile(from: PhotoStore, to: PhotoStore, name: string): Promise<void> {
  const jpeg = await from.read(name);
  if (!jpeg) throw new Error(`${name} vanished while it was being copied. Stop the server first.`);
  const isThere = async (): Promise<boolean> => (await to.read(name))?.equals(jpeg) ?? false;
  if (await isThere()) return;
  await to.write(name, jpeg);
  if (!(await isThere())) throw new Error(`The copy of ${name} differs from the original.`);
}

/** Copies every photo file that is not there yet, reads each back, and returns how many there are. */
export async function copyPhotos(from: PhotoStore, to: PhotoStore): Promise<number> {
  const queue = new PQueue({ concurrency: FILES_AT_ONCE });
  let count = 0;
  for await (const files of from.list()) {
    const copies = files.filter(({ name }) => idOfFile(name)).map((file) => () => copyFile(from, to, file.name));
    count += (await queue.addAll(copies).finally(() => queue.clear())).length;
  }
  return count;
}
