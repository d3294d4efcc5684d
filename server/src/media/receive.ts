import type { Readable } from "node:stream";
import { PHOTO_MAX_BYTES } from "@outfit-rating/contract";
import type { FastifyRequest } from "fastify";
import { ApiError } from "../http/errors";
import { fileTooLarge } from "../photos/refusal";

const FORM_OVERHEAD_BYTES = 16 * 1024;
/** For all uploads together. The app's are under 1 MB each. */
const MOST_HELD_BYTES = 8 * PHOTO_MAX_BYTES;

export const tooManyUploads = (): ApiError =>
  new ApiError(503, "busy", "The server is busy with other photos. Try again in a few seconds.", {
    retryAfterSeconds: 5,
  });

const badForm = (): ApiError =>
  new ApiError(400, "invalid_request", "Send the photo as multipart form data, in the field `file`.");

/** The bytes that each upload has in memory. */
const held = new Map<Readable, number>();

/** Drops the largest unfinished upload when memory runs out, so that big or stalled ones cannot shut out the rest. */
function hold(file: Readable, bytes: number): void {
  if (file.destroyed) return;
  held.set(file, (held.get(file) ?? 0) + bytes);
  if ([...held.values()].reduce((sum, size) => sum + size) <= MOST_HELD_BYTES) return;
  const unfinished = [...held].filter(([stream]) => !stream.readableEnded);
  const [largest] = unfinished.reduce((most, each) => (each[1] > most[1] ? each : most));
  held.delete(largest);
  largest.destroy(tooManyUploads());
}

async function readAll(file: Readable & { truncated: boolean }): Promise<Buffer> {
  const chunks: Buffer[] = [];
  try {
    for await (const chunk of file) {
      chunks.push(chunk);
      hold(file, chunk.length);
    }
  } catch (error) {
    if (!file.truncated) throw error instanceof ApiError ? error : badForm();
  }
  if (file.truncated) throw fileTooLarge(PHOTO_MAX_BYTES);
  return Buffer.concat(chunks);
}

/** Receives the form's file. It counts against the memory for uploads until `work` is done with it. */
export async function withUpload<Result>(
  request: FastifyRequest,
  work: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  const declaredBytes = Number(request.headers["content-length"]);
  if (declaredBytes > PHOTO_MAX_BYTES + FORM_OVERHEAD_BYTES) throw fileTooLarge(PHOTO_MAX_BYTES);
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== "file") throw badForm();
  try {
    return await work(await readAll(part.file));
  } finally {
    held.delete(part.file);
    // The rest of a dropped upload is read and thrown away, or its sender would never get to read the answer.
    request.raw.unpipe().resume();
  }
}
