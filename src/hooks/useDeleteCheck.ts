import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { hasStatus } from "../services/errors";

export function useDeleteCheck(id: string): UseMutationResult<unknown, Error, void> {
  const { api, cache } = useServices();
  return useMutation({
    mutationFn: () =>
      api.deleteCheck(id).catch((error: unknown) => {
        // Already gone, perhaps through an earlier try whose reply was lost.
        if (!hasStatus(error, 404)) throw error;
      }),
    onSuccess() {
      cache.forgetCheck(id);
      cache.refreshProgress();
    },
  });
}
