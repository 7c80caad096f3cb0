import { Linking } from "react-native";

import { system } from "./system.js";

test("opens the app's page in the phone's settings", async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("restarts through Expo's native runtime", async () => {
  const reloadSpy = jest.spyOn(globalThis.expo, "reloadAppAsync").mockResolvedValue();

  await system.restartApp();

  expect(reloadSpy).toHaveBeenCalledTimes(1);
});
