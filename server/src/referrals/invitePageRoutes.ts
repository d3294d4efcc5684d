import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { inviteSchema } from "@outfit-rating/contract";
import { z } from "zod";
import type { Api } from "../http/api";
import { PACKAGE_ROOT } from "../paths";
import type { Services } from "../services";
import { ICON_PATH, invitePage } from "./invitePage";

const NO_SCRIPTS = "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'";

const schema = {
  hide: true,
  params: z.object({ code: z.string().optional() }),
  querystring: z.record(z.string(), z.unknown()),
};

/** The page never asks the database, so it stores nothing and cannot tell which codes exist. */
export function invitePageRoutes(api: Api, { settings }: Services): void {
  for (const path of ["/i/:code?", "/i/:code/"]) {
    api.get(path, { schema }, async ({ params, query, protocol, host }, reply) => {
      const invite = inviteSchema.parse({ ...query, code: params.code });
      return reply
        .type("text/html; charset=utf-8")
        .header("content-security-policy", NO_SCRIPTS)
        .send(invitePage(invite, settings.PUBLIC_URL ?? `${protocol}://${host}`));
    });
  }

  api.get(ICON_PATH, { schema: { hide: true } }, async (_, reply) =>
    reply
      .type("image/png")
      .headers({ "cache-control": "public, max-age=86400", "cross-origin-resource-policy": "cross-origin" })
      .send(await readFile(join(PACKAGE_ROOT, "assets/icon.png"))),
  );
}
