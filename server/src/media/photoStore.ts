import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { AwsClient } from "aws4fetch";
import type { Settings } from "../settings";

/** Where photo files live. A name is written once, and is not read until that write has finished. */
export type PhotoStore = {
  write(name: string, jpeg: Buffer): Promise<void>;
  /** Null when there is no such file. */
  read(name: string): Promise<Buffer | null>;
  /** Succeeds when the file is already gone. */
  remove(name: string): Promise<void>;
};

const S3_TIMEOUT_MS = 15_000;

function diskStore(folder: string): PhotoStore {
  const pathOf = (name: string): string => join(folder, name.slice(0, 2), name);
  return {
    async write(name, jpeg) {
      await mkdir(dirname(pathOf(name)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(name), jpeg, { mode: 0o600, flush: true });
    },
    read: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}

function s3Store(bucketUrl: string, client: AwsClient): PhotoStore {
  async function send(method: "PUT" | "GET" | "DELETE", name: string, jpeg?: Buffer): Promise<Buffer | null> {
    const response = await client.fetch(`${bucketUrl.replace(/\/$/, "")}/${name}`, {
      method,
      body: jpeg && new Uint8Array(jpeg),
      signal: AbortSignal.timeout(S3_TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    if (method !== "PUT" && body.includes("<Code>NoSuchKey</Code>")) return null;
    throw new Error(`The photo store answered ${method} with ${response.status}`);
  }
  return {
    write: async (name, jpeg) => void (await send("PUT", name, jpeg)),
    read: (name) => send("GET", name),
    remove: async (name) => void (await send("DELETE", name)),
  };
}

export function createPhotoStore(settings: Settings): PhotoStore {
  const { S3_URL, S3_REGION: region, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  return S3_URL && accessKeyId && secretAccessKey
    ? s3Store(S3_URL, new AwsClient({ service: "s3", region, accessKeyId, secretAccessKey, retries: 2 }))
    : diskStore(join(settings.DATA_DIR, "photos"));
}
