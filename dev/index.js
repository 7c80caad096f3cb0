import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "../src/App.jsx";
import { createDeviceServices } from "../src/services/device-services.js";
import { createBrowserServices } from "./browser/browser-services.js";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// A browser test sets TRAPTALLY_API_URL, so one static export serves every test's backend.
const services =
  Platform.OS === "web"
    ? createBrowserServices({ apiUrl: globalThis.TRAPTALLY_API_URL ?? apiUrl })
    : createDeviceServices({ apiUrl });

registerRootComponent(() => createElement(App, { services }));
