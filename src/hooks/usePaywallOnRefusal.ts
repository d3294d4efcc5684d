import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { hasStatus } from "../services/errors";

/** Opens Paywall each time a job fails because a free limit is used up. */
export function usePaywallOnRefusal(error: unknown): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (hasStatus(error, 402)) navigation.navigate("Paywall");
  }, [error, navigation]);
}
