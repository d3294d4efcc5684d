import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import type { Entitlement, Plan } from "../services/billing/billing";
import { AppError } from "../services/errors";
import { entries } from "../services/store/entries";

type Upgrade = { planId: string } | "restore";

/** No plans where the server cannot verify a purchase, so that nobody pays for nothing. */
export function usePlans(): UseQueryResult<Plan[]> {
  const { api, billing } = useServices();
  return useQuery({
    queryKey: ["plans"],
    queryFn: async () => ((await api.getCapabilities()).purchases ? billing.getPlans() : []),
  });
}

/** Buys or restores a subscription and has the server verify it. */
export function useUpgrade(): UseMutationResult<"upgraded" | "cancelled", Error, Upgrade> {
  const { api, billing, cache, queryClient } = useServices();

  async function obtain(upgrade: Upgrade): Promise<Entitlement | null> {
    // A purchase whose receipt never reached the server is sent again, not bought again.
    if (upgrade !== "restore") return (await billing.getEntitlement()) ?? billing.purchase(upgrade.planId);
    const restored = await billing.restore();
    if (!restored) throw new AppError("nothing_to_restore", "We found no earlier purchase to restore.");
    return restored;
  }

  return useMutation({
    async mutationFn(upgrade: Upgrade) {
      const entitlement = await obtain(upgrade);
      if (!entitlement) return "cancelled";
      cache.put(entries.me, await api.sendReceipt(entitlement.receipt));
      // Premium changes other answers too: checks gain insights, and color season loses its weekly limit.
      void queryClient.invalidateQueries();
      return "upgraded";
    },
  });
}
