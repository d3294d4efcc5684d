import { CHECK_TIMEOUT_MS } from "@outfit-rating/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";
import { withDeadline } from "../services/api/deadline";
import { hasCode } from "../services/errors";
import { outcomeOf, placeOrder, type Order } from "../services/orders";
import { useCanPay } from "./useCanPay";

export type StylistJob<Input, Output> = UseMutationResult<Output, Error, Input> & { cancel(): void };

const TOO_LATE_TO_CANCEL: Record<Order<unknown>["kind"], string> = {
  check: "That check had already finished. It's in History.",
  comparison: "That comparison had already finished. It's in Past comparisons.",
  colorSeason: "Your color season had already finished, and is saved.",
};

/** A mutation that spends a check. It gives up after 45 seconds, and stops when its screen closes. */
export function useStylistJob<Input, Output>(toOrder: (input: Input) => Order<Output>): StylistJob<Input, Output> {
  const { cache, store } = useServices();
  const toast = useToast();
  const canPay = useCanPay();
  const running = useRef<AbortController>(undefined);

  async function tellIfFinished(order: Order<Output>): Promise<void> {
    if (await outcomeOf(store, order).catch(() => undefined)) toast(TOO_LATE_TO_CANCEL[order.kind]);
  }

  const mutation = useMutation({
    async mutationFn(input: Input) {
      running.current = new AbortController();
      const { product, earlier } = await withDeadline(CHECK_TIMEOUT_MS, [running.current.signal], (signal) =>
        placeOrder(toOrder(input), { store, signal, canPay }),
      );
      if (earlier) toast("Your earlier try did finish. This is its result, at no extra cost.");
      return product;
    },
    onError(error, input) {
      if (hasCode(error, "cancelled")) void tellIfFinished(toOrder(input));
    },
    // Also after a failure: the server may have finished just as the app stopped listening.
    onSettled: () => cache.refreshProgress(),
  });

  useEffect(() => () => running.current?.abort(), []);

  return {
    ...mutation,
    cancel() {
      running.current?.abort();
      mutation.reset();
    },
  };
}
