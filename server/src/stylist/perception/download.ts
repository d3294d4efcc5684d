import { createWriteStream, statSync } from "node:fs";
import { pipeline } from "node:stream/promises";
import { SingleBar } from "cli-progress";
import retry, { AbortError } from "p-retry";
import { EnvHttpProxyAgent, interceptors, request } from "undici";

type RemoteRange = { url: string; offset: number; size: number; label: string };

const STALL_MS = 60_000;
/** About 8 seconds in all. An attempt that gains bytes is not counted. */
const RETRIES = { retries: 5, minTimeout: 250 };

const mayPass = (status: number): boolean => status >= 500 || status === 408 || status === 429;

/** Appends to `path` what it still lacks of the range, through the proxy that the environment names. */
export async function downloadRange({ url, offset, size, label }: RemoteRange, path: string): Promise<void> {
  const agent = new EnvHttpProxyAgent();
  const dispatcher = agent.compose(interceptors.redirect({ maxRedirections: 5 }));
  const bar = new SingleBar({
    format: `${label} {bar} {percentage}% of ${Math.round(size / 1e6)} MB`,
    noTTYOutput: true,
  });
  const saved = (): number => statSync(path, { throwIfNoEntry: false })?.size ?? 0;
  let start = saved();

  async function* counted(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    bar.update(start);
    for await (const chunk of chunks) {
      bar.increment(chunk.length);
      yield chunk;
    }
  }

  async function fetchTheRest(): Promise<void> {
    start = saved();
    if (start >= size) return;
    const headers = { range: `bytes=${offset + start}-${offset + size - 1}` };
    const { statusCode, body } = await request(url, { dispatcher, headers, bodyTimeout: STALL_MS });
    if (statusCode !== 206) {
      await body.dump();
      throw new (mayPass(statusCode) ? Error : AbortError)(`the server answered ${statusCode}`);
    }
    await pipeline(body, counted, createWriteStream(path, { flags: "a" }));
    if (saved() < size) throw new Error("the server sent only a part");
  }

  bar.start(size, start);
  try {
    await retry(fetchTheRest, { ...RETRIES, shouldConsumeRetry: () => saved() === start });
  } finally {
    bar.stop();
    await agent.destroy();
  }
}
