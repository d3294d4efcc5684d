import { CHECK_TIMEOUT_MS } from "@outfit-rating/contract";
import closeWithGrace from "close-with-grace";
import { describeFailure } from "../http/errors";
import { startServer, type ServerOptions } from "./server";

/** Serves until the process is told to stop, then lets the requests under way finish. */
export async function runServer(options: ServerOptions): Promise<void> {
  const { url, services, close } = await startServer(options);
  closeWithGrace({ delay: CHECK_TIMEOUT_MS }, async ({ err }) => {
    if (err) services.log.error({ failure: describeFailure(err) }, "stopping after a fault");
    await close();
  });
  const { demo, SMTP_URL } = options.settings;
  console.log(`Outfit Rating is running at ${url}${options.webDir ? "" : " (API only: there is no web build)"}`);
  if (demo) console.log(`Demo mode: purchases are free${SMTP_URL ? "" : ", and sign-in codes appear here"}.`);
}
