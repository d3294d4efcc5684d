import { connect } from "node:net";
import { expect, test } from "vitest";
import { heldStep, startTestServer } from "../testing";
import { stalledUpload } from "../testing/stalledUpload";

test("a stopping server drops clients that stall, and still answers a check under way", async () => {
  const [server, slow] = [await startTestServer(), heldStep()];
  const user = await server.signIn();
  const upload = stalledUpload(user, Buffer.alloc(1000));
  connect(new URL(server.url).port, "127.0.0.1")
    .on("error", () => {})
    .write("GET /health HTTP/1.1\r\nHo");
  server.script.nextOutfits(slow.step);
  const check = user.tryCheck();
  await slow.started;

  const closed = server.close();
  expect(await upload.status).toBeNull();
  slow.finish();
  expect((await check).status).toBe(200);
  await closed;
});
