import multipart from "@fastify/multipart";
import { errorBodySchema, PHOTO_MAX_BYTES, uploadSchema } from "@outfit-rating/contract";
import { z } from "zod";
import { idParams, replies, type Api } from "../http/api";
import { countUse } from "../rate-limits/limits";
import type { Services } from "../services";
import { findPhoto, PHOTO_SIZES, readPhoto, urlOf } from "./photos";
import { withUpload } from "./receive";
import { storeUpload } from "./upload";

const binarySchema = z.unknown().meta({ type: "string", format: "binary" });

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
      return { imageUrl: await withUpload(request, (bytes) => storeUpload(services, request.user.id, bytes)) };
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
