import type { Check, Correction } from "@outfit-rating/contract";
import { useToast } from "../contexts/ToastContext";
import { messageOf } from "../services/errors";
import { useCheckUpdate } from "./useCheckUpdate";

export type CheckList = {
  items: Correction[];
  saving: boolean;
  /** Saves the list with one more, and offers to undo that. Rejects if it could not be saved. */
  add(item: Correction, describe: (changed: Check) => string): Promise<void>;
  /** Goes back to an earlier list, and says how that went. */
  restore(items: Correction[]): void;
};

export const unchanged = (error: unknown): string => `Nothing changed. ${messageOf(error)}`;

/** A check's corrections, or the suggestions that the user turned down. The screen changes only once they are saved. */
export function useCheckList(check: Check, name: "corrections" | "declined"): CheckList {
  const toast = useToast();
  const { mutateAsync, isPending } = useCheckUpdate(check.id);
  const items = check[name] ?? [];
  const restore = (next: Correction[]): void =>
    void mutateAsync({ [name]: next })
      .then(() => "Undone.", unchanged)
      .then((message) => toast(message));

  return {
    items,
    saving: isPending,
    async add(item, describe) {
      const changed = await mutateAsync({ [name]: [...items, item] });
      toast(describe(changed), { label: "Undo", onPress: () => restore(items) });
    },
    restore,
  };
}
