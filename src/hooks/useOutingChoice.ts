import type { Check, Outing } from "@outfit-rating/contract";
import { useEffect, useState } from "react";
import { useToast } from "../contexts/ToastContext";
import { messageOf } from "../services/errors";
import { useLastKnown } from "./useLastKnown";
import { useOuting } from "./useOuting";

export type OutingChoice = { shown: Check; chosen: Outing; choose(outing: Outing): void };

/** Which of a check's reviews is being read. If another cannot be had, it says so and returns to the saved one. */
export function useOutingChoice(check: Check): OutingChoice {
  const toast = useToast();
  const [chosen, choose] = useState<Outing>();
  const [failure, setFailure] = useState<Error>();
  const { shown, error } = useOuting(check, chosen);
  if (error && !shown) {
    choose(undefined);
    setFailure(error);
  }
  useEffect(() => failure && toast(`That review didn't load. ${messageOf(failure)}`), [failure, toast]);
  return { shown: useLastKnown(shown, check), chosen: chosen ?? check, choose };
}
