import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium, type Browser, type BrowserContextOptions } from "playwright-core";
import sharp from "sharp";
import { startTestServer, type TestClient, type TestServer, type TestServerOptions } from "../../server/src/testing";
import { chromiumPath, drawnPhoto, webDir } from "./environment";
import { Visit } from "./visit";

export type VisitOptions = BrowserContextOptions & {
  /** Who is signed in when the app opens: a new user unless one is given, or nobody for null. */
  user?: TestClient | null;
  /** The JPEG that the camera sees, or false to deny the camera. */
  camera?: Buffer | false;
  /** Lets the test move the page's clock. */
  fakeClock?: boolean;
};

/** The real backend serving the web build, and a browser to visit it with. */
export type Stage = { server: TestServer; visit(options?: VisitOptions): Promise<Visit>; close(): Promise<void> };

const FLAGS = [
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--use-fake-device-for-media-stream",
];

/** Chromium's fake camera shows some valid JPEGs as black, so each is redrawn as one plain frame. */
const toCameraFrame = (photo: Buffer): Promise<Buffer> =>
  sharp(photo).resize(960, 1280, { fit: "contain", background: "gray" }).jpeg({ quality: 92 }).toBuffer();

/** What the app's store holds after a sign-in. */
async function signedInStorage(client: TestClient): Promise<{ name: string; value: string }[]> {
  const me = await client.ok("PATCH /me", { onboarded: true });
  const { accessToken, refreshToken } = client.session!;
  return Object.entries({ me, tokens: { accessToken, refreshToken } }).map(([key, value]) => ({
    name: `outfit-rating/${key}`,
    value: JSON.stringify({ version: 1, value }),
  }));
}

export async function startStage(options: TestServerOptions = {}): Promise<Stage> {
  if (!existsSync(join(webDir, "index.html"))) throw new Error(`No web build in ${webDir}. Export it, or set WEB_DIR.`);
  const scratch = await mkdtemp(join(tmpdir(), "outfit-rating-e2e-"));
  // Chromium plays a JPEG as a camera only under this extension. It reads the file each time the camera starts.
  const cameraFile = join(scratch, "camera.mjpeg");
  await writeFile(cameraFile, await drawnPhoto());
  // The headless shell gives every page one answer about the camera, so a refusal takes a browser of its own.
  const launch = (answer: "allow" | "deny"): Promise<Browser> =>
    chromium.launch({
      executablePath: chromiumPath,
      args: [...FLAGS, `--use-file-for-fake-video-capture=${cameraFile}`, `--use-fake-ui-for-media-stream=${answer}`],
    });
  const [server, allowing] = await Promise.all([startTestServer({ webDir, ...options }), launch("allow")]);
  let denying: Promise<Browser> | undefined;

  async function visit({ user, camera, fakeClock, ...contextOptions }: VisitOptions = {}): Promise<Visit> {
    const client = user === undefined ? await server.signIn() : user;
    await writeFile(cameraFile, await toCameraFrame(camera || (await drawnPhoto())));
    const browser = camera === false ? await (denying ??= launch("deny")) : allowing;
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      timezoneId: "UTC",
      permissions: camera === false ? [] : ["camera"],
      storageState: {
        cookies: [],
        origins: client ? [{ origin: server.url, localStorage: await signedInStorage(client) }] : [],
      },
      ...contextOptions,
    });
    context.setDefaultTimeout(60_000);
    if (fakeClock) await context.clock.install();
    const opened = new Visit(await context.newPage(), server, client);
    await opened.page.goto(server.url);
    return opened;
  }

  return {
    server,
    visit,
    async close() {
      await Promise.all([allowing.close(), (await denying)?.close()]);
      await server.close();
      await rm(scratch, { recursive: true });
    },
  };
}
