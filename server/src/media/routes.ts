import multipart from "@fastify/multipart";
import { errorBodySchema, PHOTO_MAX_BYTES, uploadSchema } from "@outfit-rating/contract";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { idParams, replies, type Api } from "../http/api";
import { ApiError } from "../http/errors";
import { fileTooLarge } from "../photos/refusal";
import { countUse } from "../rate-limits/limits";
import type { Services } from "../services";
import { findPhoto, PHOTO_SIZES, readPhoto, storeUpload, urlOf } from "./photos";

const FORM_OVERHEAD_BYTES = 16 * 1024;

const binarySchema = z.unknown().meta({ type: "string", format: "binary" });

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers["content-length"]) > PHOTO_MAX_BYTES + FORM_OVERHEAD_BYTES)
    throw fileTooLarge(PHOTO_MAX_BYTES);
  const badForm = new ApiError(400, "invalid_request", "Send the photo as multipart form data, in the field `file`.");
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== "file") throw badForm;
  const bytes = await part.toBuffer().catch(() => undefined);
  if (part.file.truncated) throw fileTooLarge(PHOTO_MAX_BYTES);
  if (!bytes) throw badForm;
  return bytes;
}

export function mediaRoutes(api: Api, services: Services): void {
  api.register(multipart, { limits: { fileSize: PHOTO_MAX_BYTES, files: 1, parts: 8, fieldSize: 1024 } });

  api.post(
    "/media",
    {
      schema: {
        summary: "Upload a photo",
        consumes: ["multipart/form-data"],
        body: z.object({ file: binarySchema }),
        response: replies(uploadSchema),
      },
      // The form is streamed, so its schema only describes it.
      validatorCompiler: () => () => true,
    },
    async (request) => {
      await countUse(services, "uploadsByUser", request.user.id);
      return { imageUrl: await storeUpload(services, request.user.id, await receiveFile(request)) };
    },
  );

  const response = { 200: { content: { "image/jpeg": { schema: binarySchema } } }, default: errorBodySchema };
  for (const size of PHOTO_SIZES) {
    api.get(
      urlOf(":id", size),
      { schema: { summary: `Read a photo (${size})`, params: idParams, response } },
      async ({ user, params }, reply) => {
        const { id } = await findPhoto(services.db, user.id, params.id);
        const jpeg = await readPhoto(services, id, size);
        return reply.type("image/jpeg").send(jpeg);
      },
    );
  }
}
