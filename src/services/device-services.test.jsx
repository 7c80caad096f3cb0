import { Platform } from "react-native";

import { version } from "../../package.json";
import { AndroidDatePicker } from "./AndroidDatePicker.jsx";
import { createDeviceServices } from "./device-services.js";
import { IosDatePicker } from "./IosDatePicker.jsx";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

const API_URL = "https://api.test";

test("reports the server address, the platform and the app version", () => {
  const { config } = createDeviceServices({ apiUrl: API_URL });

  expect(config).toEqual({ apiUrl: API_URL, platform: Platform.OS, appVersion: version });
});

test("names the setting when the server address is missing", () => {
  expect(() => createDeviceServices({ apiUrl: undefined })).toThrow("EXPO_PUBLIC_API_URL");
});

test("uses the platform's own date picker", () => {
  const { DatePicker } = createDeviceServices({ apiUrl: API_URL });

  expect(DatePicker).toBe(Platform.OS === "android" ? AndroidDatePicker : IosDatePicker);
});
