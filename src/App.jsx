import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_700Bold } from "@expo-google-fonts/rubik/700Bold";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { commonStyles } from "./components/theme.js";
import { ToastHost } from "./components/ToastHost.jsx";
import { routeContext } from "./route-context.js";
import { LoadFailureScreen } from "./screens/shell/FailureScreen.jsx";
import { getAppStores } from "./stores/app-stores.js";
import { StoresContext } from "./stores/hooks.js";

SplashScreen.preventAutoHideAsync();

/** The whole app. An entry point passes in the `services` of its platform. */
export function App({ services }) {
  const stores = getAppStores(services);
  const sessionStatus = useStore(stores.session, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts({
    Rubik_400Regular,
    Rubik_500Medium,
    Rubik_700Bold,
  });
  // The system font is better than an app that does not open.
  const isReady = (areFontsLoaded || fontError !== null) && sessionStatus !== "loading";

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <StoresContext value={stores}>
      <GestureHandlerRootView style={commonStyles.fill}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ToastHost>
            {sessionStatus === "failed" ? (
              <LoadFailureScreen />
            ) : (
              <ExpoRoot context={routeContext} />
            )}
          </ToastHost>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </StoresContext>
  );
}
