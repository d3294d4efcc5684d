import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "../contexts/ServicesContext";

/** Tabs stay mounted, so coming back to one has to ask again for whatever has gone stale. */
export function useRefreshOnFocus(): void {
  const { queryClient } = useServices();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );
}
