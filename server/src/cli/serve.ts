import { existsSync } from "node:fs";
import { join } from "node:path";
import { Command } from "commander";
import { PACKAGE_ROOT } from "../paths";

const WEB_DIR = join(PACKAGE_ROOT, "dist/web");

// Imported on use, so that the other commands do not pay for the server.
async function serve({ demo = false }: { demo?: boolean }): Promise<void> {
  const { readSettings } = await import("../settings");
  const settings = readSettings(process.env, demo);
  const [{ loadStylist }, { runServer }] = await Promise.all([import("../stylist/load"), import("../app/run")]);
  const stylist = await loadStylist();
  await runServer({ settings, stylist, webDir: existsSync(WEB_DIR) ? WEB_DIR : undefined });
}

export const serveCommand = new Command("serve")
  .description("serve the API and the web app")
  .option("--demo", "try it with no setup: sign-in codes go to the log, and purchases are free")
  .addHelpText(
    "after",
    `
Settings are environment variables. These are the main ones, and docs/deployment.md has them all:
  HOST, PORT                        where to listen (default 127.0.0.1:8080)
  DATA_DIR                          the embedded database and the photos (default .data)
  MODELS_DIR                        the model weights (default: your cache folder)
  AUTH_SECRET, SMTP_URL, MAIL_FROM  required without --demo
  DATABASE_URL, S3_URL              PostgreSQL and a photo bucket, for several servers`,
  )
  .action(serve);
