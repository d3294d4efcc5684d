import type { Check } from "@outfit-rating/contract";
import { useEffect } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useUser } from "../contexts/UserContext";
import { checkEntry } from "../services/store/entries";

/** Fetches a check again when its owner has turned premium since it was saved, as the saved copy has no insights. */
export function useRefreshOnUpgrade({ id, feedback }: Check): void {
  const { queryClient } = useServices();
  const outdated = useUser().isPremium && !feedback.some(({ kind }) => kind === "insight");
  useEffect(() => {
    if (outdated) void queryClient.invalidateQueries({ queryKey: [checkEntry(id).key] });
  }, [outdated, id, queryClient]);
}
