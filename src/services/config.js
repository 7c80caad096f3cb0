import { Platform } from "react-native";

import appConfig from "../../app.json";

/** Returns the server address and what the app reports when it registers this device. */
export function createConfig({ apiUrl }) {
  if (!apiUrl) {
    throw new TypeError(
      `apiUrl must be the backend's URL, got ${apiUrl}. Set EXPO_PUBLIC_API_URL.`,
    );
  }
  return { apiUrl, platform: Platform.OS, appVersion: appConfig.expo.version };
}
