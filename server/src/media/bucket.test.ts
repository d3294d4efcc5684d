import { once } from "node:events";
import { createServer } from "node:http";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { afterAll, beforeEach, expect, test } from "vitest";
import { photoForm, uniquePhoto } from "../testing";
import { outcome, serverForSuite } from "../testing/suite";
import { bucketStore } from "./bucketStore";

// A stand-in for the failures that a real bucket will not stage. The other tests run on a real one too.
const files = new Map();
async function work(request, reply) {
  if (request.method === "PUT") files.set(request.url, Buffer.concat(await request.toArray()));
  if (request.url.includes("list-type")) reply.end("<ListBucketResult></ListBucketResult>");
  else if (files.has(request.url)) reply.end(files.get(request.url));
  else reply.writeHead(404).end("<Error><Code>NoSuchKey</Code></Error>");
}
let answer = work;
const bucket = createServer((request, reply) => answer(request, reply));
await once(bucket.listen(0, "127.0.0.1"), "listening");
afterAll(() => bucket.close().closeAllConnections());
beforeEach(() => void (answer = work));

const S3_URL = `http://127.0.0.1:${bucket.address().port}/photos`;
const server = serverForSuite({
  env: { LOG_LEVEL: "silent", S3_URL, S3_ACCESS_KEY_ID: "id", S3_SECRET_ACCESS_KEY: "secret" },
});

test.each([
  ["fails", (_request, reply) => reply.writeHead(500).end()],
  ["refuses the key", (_request, reply) => reply.writeHead(403).end()],
  ["hangs up", ({ socket }) => socket.destroy()],
])("a bucket that %s is named as the cause, and nothing is charged", async (_, failure) => {
  const user = await server.signIn();
  const imageUrl = await user.upload();
  answer = failure;
  const replies = [
    await user.send("GET /health"),
    await user.send("POST /media", photoForm(await uniquePhoto())),
    await user.send(`GET ${imageUrl}`),
    await user.tryCheck({ imageUrl }),
    await user.send("POST /color-season", { imageUrl }),
  ];
  expect(replies.map(outcome)).toEqual(replies.map(() => "503 storage_unavailable"));
  answer = work;
  expect([outcome(await user.send("GET /health")), (await user.me()).checksLeft]).toEqual(["200", 3]);
});

test("a bucket that never answers times out, even after a garbage collection", async () => {
  setFlagsFromString("--expose-gc");
  answer = () => runInNewContext("gc")();
  expect(outcome(await (await server.signIn()).send("GET /health"))).toBe("503 storage_unavailable");
});

test("a bucket named in the host is listed under its prefix, page by page", async () => {
  answer = ({ url }, reply) => {
    const { pathname, searchParams } = new URL(url, S3_URL);
    const isFirst = searchParams.get("continuation-token") !== "a+b=";
    const key = `${pathname.slice(1)}${searchParams.get("prefix")}${isFirst ? 1 : 2}`;
    reply.end(`<ListBucketResult><Contents><Key>${key}</Key><LastModified>2027-01-01T00:00:00Z</LastModified></Contents>
      ${isFirst ? "<NextContinuationToken>a+b=</NextContinuationToken>" : ""}</ListBucketResult>`);
  };
  const names = [];
  const store = bucketStore(S3_URL, { region: "x", accessKeyId: "id", secretAccessKey: "secret" });
  for await (const batch of store.list()) names.push(...batch.map(({ name }) => name));
  expect(names).toEqual(["1", "2"]);
});
