import { capabilitiesSchema } from "@outfit-rating/contract";
import { z } from "zod";
import { replies, type Api } from "../http/api";
import { ApiError } from "../http/errors";
import { StoreIsDown } from "../media/photos";
import type { Services } from "../services";

export function statusRoutes(api: Api, { db, photoStore, settings }: Services): void {
  // The server listens only once the models are loaded, so storage is all that is left to ask.
  api.get(
    "/health",
    { schema: { summary: "Whether the server can work", response: replies(z.object({ status: z.literal("ok") })) } },
    async () => {
      await db.execute("select 1").catch((cause: unknown) => {
        throw new ApiError(503, "database_unavailable", "The database isn't answering.", { cause });
      });
      await photoStore.ping().catch((cause) => Promise.reject(new StoreIsDown(cause)));
      return { status: "ok" as const };
    },
  );

  api.get(
    "/capabilities",
    { schema: { summary: "What this server has set up", response: replies(capabilitiesSchema) } },
    async () => ({
      codeInLog: !settings.SMTP_URL,
      apple: Boolean(settings.APPLE_CLIENT_IDS),
      google: Boolean(settings.GOOGLE_CLIENT_IDS),
      purchases: settings.demo,
    }),
  );

  api.get("/openapi.json", { schema: { hide: true } }, async () => api.swagger());
}
