import { Command } from "commander";

export const moveCommand = new Command("move")
  .description("copy the embedded database to PostgreSQL and the photos to a bucket, and verify them")
  .addHelpText(
    "after",
    `
Stop the server first. It reads DATA_DIR, and writes to DATABASE_URL, to S3_URL, or to both.
It deletes nothing, and is safe to run again.`,
  )
  .action(async () => {
    const [{ readSettings }, { moveData }] = await Promise.all([import("../settings"), import("../app/move")]);
    // As in a demo, no secret or mail server is needed.
    await moveData(readSettings(process.env, true), console.log);
  });
