import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "../components/common/ToastHost";
import { ServicesContext } from "../contexts/ServicesContext";
import type { Services } from "../services/services";

type Props = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: Props): ReactNode {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <ToastHost>{children}</ToastHost>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
