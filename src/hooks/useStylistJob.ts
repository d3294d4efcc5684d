import { CHECK_TIMEOUT_MS } from "@outfit-rating/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useServices } from "../contexts/ServicesContext";
import { withDeadline } from "../services/api/deadline";

export type StylistJob<Input, Output> = UseMutationResult<Output, Error, Input> & { cancel(): void };

/** A mutation that spends a check. It gives up after 45 seconds, and stops when its screen closes. */
export function useStylistJob<Input, Output>(
  work: (input: Input, signal: AbortSignal) => Promise<Output>,
): StylistJob<Input, Output> {
  const { cache } = useServices();
  const running = useRef<AbortController>(undefined);
  const mutation = useMutation({
    mutationFn: (input: Input) => {
      running.current = new AbortController();
      return withDeadline(CHECK_TIMEOUT_MS, [running.current.signal], (signal) => work(input, signal));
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
