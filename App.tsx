import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { MessageView } from "./src/components/common/MessageView";
import { AppProviders } from "./src/navigation/AppProviders";
import { SessionGate } from "./src/navigation/SessionGate";
import { photoFiles } from "./src/services/photos/photoFiles";
import { createServices, type Services } from "./src/services/services";
import { fontFiles } from "./src/styles/fontFiles";

// In a browser the backend serves the app, so an empty address means the page's own origin.
const baseUrl = (process.env.EXPO_PUBLIC_API_URL ?? "").trim().replace(/\/+$/, "");

void SplashScreen.preventAutoHideAsync();

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [services, setServices] = useState<Services>();
  const ready = services !== undefined && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void createServices({ baseUrl, transport: (url, init) => fetch(url, init) }).then(setServices);
  }, []);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    void photoFiles.clearDrafts();
    services.cache.dropUnusedPhotos();
  }, [ready, services]);

  if (!ready) return null;
  if (!baseUrl && Platform.OS !== "web") {
    return <MessageView icon="dns" title="No server is set" body="Set EXPO_PUBLIC_API_URL and build the app again." />;
  }
  return (
    <AppProviders services={services}>
      <SessionGate />
    </AppProviders>
  );
}
