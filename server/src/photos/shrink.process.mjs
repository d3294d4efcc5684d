// @ts-check
// Shrinks one photo for shrinkApart.ts, and ends. Node starts it without a TypeScript loader.
import { once } from "node:events";
import { writeFile } from "node:fs/promises";

/** @type {(job: import("./shrinkApart").ShrinkJob) => Promise<Uint8Array | null>} */
async function shrink(job) {
  if (job.isHeic) return (await import("./heic.mjs")).shrinkHeic(job);
  const { default: sharp } = await import("sharp");
  const photo = sharp(job.bytes, { autoOrient: true, failOn: "error" });
  if (job.hasPlainInks) photo.pipelineColourspace("cmyk").toColourspace("cmyk");
  return photo
    .resize(job.longEdge, job.longEdge, { fit: "inside", withoutEnlargement: true })
    .tiff({ compression: "none" })
    .toBuffer();
}

const [job] = await once(process, "message");
// Should memory run out all the same, Linux is to end this process and not the server.
await writeFile("/proc/self/oom_score_adj", "1000").catch(() => {});
const result = await shrink(job).then(
  (small) => ({ small }),
  (error) => ({ failure: String(error) }),
);
process.send?.(result, () => process.exit());
