import { AwsClient } from "aws4fetch";
import { XMLParser } from "fast-xml-parser";
import pRetry from "p-retry";
import type { PhotoStore, StoredFile } from "./photoStore";

const TIMEOUT_MS = 15_000;
const PING_TIMEOUT_MS = 3000;

type Credentials = Record<"region" | "accessKeyId" | "secretAccessKey", string>;
type Answer = { ok: boolean; status: number; body: Buffer };
type Listing = { Contents?: { Key: string; LastModified: string }[]; NextContinuationToken?: string };

const xml = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === "Contents" });

const refused = (method: string, status: number): Error => new Error(`The bucket answered ${method} with ${status}`);

export function bucketStore(bucketUrl: string, credentials: Credentials): PhotoStore {
  const client = new AwsClient({ service: "s3", ...credentials });
  const { origin, pathname } = new URL(bucketUrl);
  const path = pathname.split("/").filter(Boolean);

  function send(method: string, url: string, jpeg?: Buffer, timeoutMs = TIMEOUT_MS): Promise<Answer> {
    const signal = AbortSignal.timeout(timeoutMs);
    const attempt = async (): Promise<Answer> => {
      // The signal goes to fetch itself. On a signed Request it is held weakly, and lost at the next collection.
      const response = await fetch(await client.sign(url, { method, body: jpeg && new Uint8Array(jpeg) }), { signal });
      const { ok, status } = response;
      const body = Buffer.from(await response.arrayBuffer());
      if (status >= 500 || status === 429) throw refused(method, status);
      return { ok, status, body };
    };
    return pRetry(attempt, { retries: 2, minTimeout: 50, signal });
  }

  async function onFile(method: string, name: string, jpeg?: Buffer, timeoutMs?: number): Promise<Buffer | null> {
    const { ok, status, body } = await send(method, [origin, ...path, name].join("/"), jpeg, timeoutMs);
    if (ok) return body;
    if (method !== "PUT" && body.includes("<Code>NoSuchKey</Code>")) return null;
    throw refused(method, status);
  }

  /** Null unless the first `depth` parts of the path are the bucket, and the rest a key prefix. */
  async function listPage(depth: number, token?: string): Promise<{ files: StoredFile[]; next?: string } | null> {
    const prefix = decodeURIComponent([...path.slice(depth), ""].join("/"));
    const query = Object.entries({ "list-type": "2", prefix, delimiter: "/", "continuation-token": token })
      .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
      .join("&");
    const { ok, body } = await send("GET", `${origin}/${path.slice(0, depth).join("/")}?${query}`);
    const listing: Listing | undefined = ok ? xml.parse(body).ListBucketResult : undefined;
    if (!listing) return null;
    const files = (listing.Contents ?? []).map(({ Key, LastModified }) => ({
      name: Key.slice(prefix.length),
      writtenAt: new Date(LastModified),
    }));
    return { files, next: listing.NextContinuationToken };
  }

  return {
    write: async (name, jpeg) => void (await onFile("PUT", name, jpeg)),
    read: (name) => onFile("GET", name),
    remove: async (name) => void (await onFile("DELETE", name)),
    ping: async () => void (await onFile("GET", "ping", undefined, PING_TIMEOUT_MS)),
    async *list() {
      // An address names its bucket in the host or in the path, and only the store knows which.
      const depth = (await listPage(0)) ? 0 : 1;
      let token: string | undefined;
      do {
        const page = await listPage(depth, token);
        if (!page) throw new Error("The bucket refused to list its files");
        yield page.files;
        token = page.next;
      } while (token);
    },
  };
}
