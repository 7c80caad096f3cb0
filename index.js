import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App.jsx";
import { createDeviceServices } from "./src/services/device-services.js";

const services = createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => createElement(App, { services }));
