import { redeemRequestSchema, userSchema } from "@outfit-rating/contract";
import { presentUser } from "../account/present";
import { replies, type Api } from "../http/api";
import { countUse } from "../rate-limits/limits";
import type { Services } from "../services";
import { redeemInvite } from "./redeem";

export function referralRoutes(api: Api, services: Services): void {
  api.post(
    "/referrals/redeem",
    { schema: { summary: "Redeem an invite code", body: redeemRequestSchema, response: replies(userSchema) } },
    async (request) => {
      await countUse(services, "redeemsByUser", request.user.id);
      return presentUser(services, request, await redeemInvite(services, request.user.id, request.body.code));
    },
  );
}
