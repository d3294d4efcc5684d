/// <reference path="./fs-native-extensions.d.ts" />
import { open } from "node:fs/promises";
import { join } from "node:path";
import { tryLock } from "fs-native-extensions";

/** Takes a lock that the operating system holds, so it ends with the process however that ends. Returns the release. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const file = await open(join(folder, "lock"), "a");
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  throw new Error(`Another server is using ${folder}. Stop it, or choose another DATA_DIR.`);
}
