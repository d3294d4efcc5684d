import type { Check } from "@outfit-rating/contract";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";
import { messageOf } from "../services/errors";
import { CHECK_LISTS_KEY } from "../services/store/dataCache";

const FAILURES = {
  favorite: "Your favorites didn't change.",
  voice: "The voice didn't change.",
};

/** A check's favorite mark or voice. A new value shows at once, and goes back with a message if the server refuses. */
export function useCheckSetting<Name extends keyof typeof FAILURES>(
  check: Check,
  name: Name,
): [Check[Name], (value: Check[Name]) => void] {
  const { api, cache, queryClient } = useServices();
  const toast = useToast();
  const { isPending, variables, mutate } = useMutation({
    // One change at a time, so that quick taps reach the server in order.
    scope: { id: check.id },
    mutationFn: (value: Check[Name]) => api.updateCheck(check.id, { [name]: value }),
    onSuccess(changed) {
      cache.putChecks([changed]);
      void queryClient.invalidateQueries({ queryKey: [CHECK_LISTS_KEY] });
    },
    onError: (error) => toast(`${FAILURES[name]} ${messageOf(error)}`),
  });
  return [isPending ? variables : check[name], mutate];
}
