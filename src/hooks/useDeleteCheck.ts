import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { ignoreNotFound } from "../services/errors";

export function useDeleteCheck(id: string): UseMutationResult<unknown, Error, void> {
  const { api, cache } = useServices();
  return useMutation({
    // It may be gone already, through an earlier try whose reply was lost.
    mutationFn: () => api.deleteCheck(id).catch(ignoreNotFound),
    onSuccess() {
      cache.forgetCheck(id);
      cache.refreshProgress();
    },
  });
}
