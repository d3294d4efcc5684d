import { LOCAL_RECEIPT_PREFIX, receiptRequestSchema, userSchema } from "@outfit-rating/contract";
import { presentUser } from "../account/present";
import { replies, type Api } from "../http/api";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { updateUser } from "../users/users";

export function billingRoutes(api: Api, services: Services): void {
  api.post(
    "/billing/receipt",
    { schema: { summary: "Become premium with a receipt", body: receiptRequestSchema, response: replies(userSchema) } },
    async (request) => {
      // Anyone can write a local receipt, and no store's receipt can be verified.
      if (!services.settings.demo) {
        throw new ApiError(501, "purchases_unavailable", "Purchases aren't available on this server.");
      }
      if (!request.body.receipt.startsWith(LOCAL_RECEIPT_PREFIX)) {
        throw new ApiError(400, "invalid_receipt", "We couldn't verify that purchase.");
      }
      return presentUser(services, request, await updateUser(services.db, request.user.id, { demoPurchase: true }));
    },
  );
}
