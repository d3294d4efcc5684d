import type { Settings } from "../settings";
import { bucketStore } from "./bucketStore";
import { diskStore } from "./diskStore";

export type StoredFile = { name: string; writtenAt: Date };

/** Where photo files live. A name is written once, and is not read until that write has finished. */
export type PhotoStore = {
  /** Like `remove`, it resolves only once a power loss could not undo it. */
  write(name: string, jpeg: Buffer): Promise<void>;
  /** Null when there is no such file. */
  read(name: string): Promise<Buffer | null>;
  /** Succeeds when the file is already gone. */
  remove(name: string): Promise<void>;
  /** Every file, a batch at a time. */
  list(): AsyncIterable<StoredFile[]>;
  /** Rejects soon if the store cannot be used. */
  ping(): Promise<void>;
};

export function createPhotoStore(settings: Settings): PhotoStore {
  const { S3_URL, S3_REGION: region, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  return S3_URL && accessKeyId && secretAccessKey
    ? bucketStore(S3_URL, { region, accessKeyId, secretAccessKey })
    : diskStore(settings.DATA_DIR);
}
