import { CHECK_TIMEOUT_MS } from "@outfit-rating/contract";
import closeWithGrace from "close-with-grace";
import { describeFailure } from "../http/errors";
import { startServer, type ServerOptions } from "./server";

const STOP_SIGNALS = ["SIGINT", "SIGTERM"] as const;

/** Serves until the process is told to stop, then lets the requests under way finish. */
export async function runServer(options: ServerOptions): Promise<void> {
  const { url, services, close } = await startServer(options);
  const stopping = closeWithGrace({ delay: CHECK_TIMEOUT_MS, skip: [...STOP_SIGNALS] }, async ({ err }) => {
    if (err) services.log.error({ failure: describeFailure(err) }, "stopping after a fault");
    await close();
  });
  // Under npm one Ctrl-C arrives twice, and the library would take the second as an order to stop at once.
  void new Promise((signaled) => STOP_SIGNALS.forEach((signal) => process.on(signal, signaled))).then(stopping.close);
  const { demo, SMTP_URL } = options.settings;
  console.log(`Outfit Rating is running at ${url}${options.webDir ? "" : " (API only: there is no web build)"}`);
  if (demo) console.log(`Demo mode: purchases are free${SMTP_URL ? "" : ", and sign-in codes appear here"}.`);
}
