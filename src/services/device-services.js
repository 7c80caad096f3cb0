import AsyncStorage from "@react-native-async-storage/async-storage";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import { AndroidDatePicker } from "./AndroidDatePicker.jsx";
import { appState } from "./app-state.js";
import { createCamera } from "./camera.js";
import { createConfig } from "./config.js";
import { createConnectivity } from "./connectivity.js";
import { createFiles } from "./files.js";
import { haptics } from "./haptics.js";
import { http } from "./http.js";
import { createImages } from "./images.js";
import { IosDatePicker } from "./IosDatePicker.jsx";
import { createLocation } from "./location.js";
import { printing } from "./printing.js";
import { random } from "./random.js";
import { sharing } from "./sharing.js";
import { system } from "./system.js";

/**
 * Creates the `services` that `<App>` uses on a phone. Call it once, from the entry point.
 *
 * @param {object} options
 * @param {string} options.apiUrl The backend's base URL.
 */
export function createDeviceServices({ apiUrl }) {
  return {
    config: createConfig({ apiUrl }),
    keyValueStore: AsyncStorage,
    clock: { getNowMs: () => Date.now() },
    random,
    connectivity: createConnectivity({ appState }),
    appState,
    http,
    files: createFiles(),
    camera: createCamera(),
    images: createImages({ readBytes: (uri) => new File(uri).bytes() }),
    location: createLocation(),
    sharing,
    printing,
    haptics,
    system,
    DatePicker: Platform.select({ android: AndroidDatePicker, ios: IosDatePicker }),
  };
}
