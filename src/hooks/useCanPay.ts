import { hasCheckToSpend } from "@outfit-rating/contract";
import { useMe } from "./useMe";

/** Gives a function that finds out whether the user has a check to spend. */
export function useCanPay(): () => Promise<boolean> {
  const me = useMe();
  return async () => {
    if (me.data && hasCheckToSpend(me.data)) return true;
    // The stored count may be from before a purchase on another device, or before a friend's invite counted.
    const { data: user } = await me.refetch({ cancelRefetch: false });
    return !!user && hasCheckToSpend(user);
  };
}
