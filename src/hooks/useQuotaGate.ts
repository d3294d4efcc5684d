import { hasCheckToSpend } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import { useMe } from "./useMe";

/** Gives a function that runs `spend` if the user has a check left, and opens Paywall if not. */
export function useQuotaGate(): (spend: () => void) => void {
  const navigation = useNavigation();
  const me = useMe();
  return async (spend) => {
    if (me.data && hasCheckToSpend(me.data)) return spend();
    // The stored count may be from before midnight, or before a friend's invite counted.
    const { data: user } = await me.refetch({ cancelRefetch: false });
    if (!navigation.isFocused()) return;
    if (user && hasCheckToSpend(user)) spend();
    else navigation.navigate("Paywall");
  };
}
