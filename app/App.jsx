import { QueryClientProvider } from "@tanstack/react-query";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import OverlayHost from "./components/overlays/OverlayHost";
import DisplayProvider from "./components/ui/DisplayProvider";
import { LibraryContext } from "./context/libraryContext";
import useBundledFonts from "./hooks/useBundledFonts";
import useLibraryLaunch from "./hooks/useLibraryLaunch";
import LaunchErrorScreen from "./screens/LaunchErrorScreen";
import Navigation from "./screens/Navigation";

preventAutoHideAsync();

export default function App({ services, fontScale }) {
  const areFontsReady = useBundledFonts();
  const { library, queryClient, error, retryLaunch } =
    useLibraryLaunch(services);
  const isReady = areFontsReady && Boolean(library ?? error);

  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  return (
    <DisplayProvider fontScale={fontScale}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {isReady && error && (
            <LaunchErrorScreen error={error} onRetry={retryLaunch} />
          )}
          {isReady && library && (
            <LibraryContext value={library}>
              <QueryClientProvider client={queryClient}>
                <OverlayHost>
                  <Navigation />
                </OverlayHost>
              </QueryClientProvider>
            </LibraryContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </DisplayProvider>
  );
}
