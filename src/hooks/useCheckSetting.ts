import type { Check } from "@outfit-rating/contract";
import { useToast } from "../contexts/ToastContext";
import { messageOf } from "../services/errors";
import { useCheckUpdate } from "./useCheckUpdate";

const FAILURES = { favorite: "Your favorites didn't change.", voice: "The voice didn't change." };

/** A check's favorite mark or voice. A new value shows at once, and goes back with a message if the server refuses. */
export function useCheckSetting<Name extends keyof typeof FAILURES>(
  check: Check,
  name: Name,
): [Check[Name], (value: Check[Name]) => void] {
  const toast = useToast();
  const { isPending, variables, mutate } = useCheckUpdate(check.id, (error) =>
    toast(`${FAILURES[name]} ${messageOf(error)}`),
  );
  return [isPending ? (variables[name] as Check[Name]) : check[name], (value) => mutate({ [name]: value })];
}
