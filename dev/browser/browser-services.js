import { appState } from "../../src/services/app-state.js";
import { createCamera } from "../../src/services/camera.js";
import { createConfig } from "../../src/services/config.js";
import { createConnectivity } from "../../src/services/connectivity.js";
import { createImages } from "../../src/services/images.js";
import { random } from "../../src/services/random.js";
import { BrowserDatePicker } from "./BrowserDatePicker.jsx";
import { createFiles } from "./files.js";
import { createHttp } from "./http.js";
import { createKeyValueStore } from "./key-value-store.js";
import { createLocation } from "./location.js";
import { printing } from "./printing.js";
import { createSharing } from "./sharing.js";

async function readBytes(objectUrl) {
  const response = await fetch(objectUrl);
  return new Uint8Array(await response.arrayBuffer());
}

/**
 * Creates the `services` for the browser preview: the real adapter where its Expo module works in
 * a browser, and a stand-in elsewhere.
 */
export function createBrowserServices({ apiUrl }) {
  const files = createFiles();

  return {
    config: createConfig({ apiUrl }),
    keyValueStore: createKeyValueStore(),
    clock: { getNowMs: () => Date.now() },
    random,
    connectivity: createConnectivity({ appState }),
    appState,
    http: createHttp({ files }),
    files,
    camera: createCamera(),
    images: createImages({ readBytes }),
    location: createLocation(),
    sharing: createSharing({ files }),
    printing,
    haptics: { notifySuccess() {}, notifyError() {}, notifySelection() {} },
    system: {
      openSettings: async () => window.alert("Change this permission in the site settings."),
      restartApp: async () => window.location.reload(),
    },
    DatePicker: BrowserDatePicker,
  };
}
