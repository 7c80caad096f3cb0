import { reloadAppAsync } from "expo";
import { Linking } from "react-native";

/** Actions on the app as a whole. */
export const system = {
  openSettings: () => Linking.openSettings(),
  restartApp: () => reloadAppAsync(),
};
