import * as Location from "expo-location";
import { Platform } from "react-native";

import { createLocation } from "./location.js";

jest.mock("expo-location");

const GRANTED = { status: "granted", canAskAgain: true };
const PRECISE = Platform.select({
  android: { ...GRANTED, android: { accuracy: "fine" } },
  ios: { ...GRANTED, ios: { accuracy: "full" } },
});
const APPROXIMATE = Platform.select({
  android: { ...GRANTED, android: { accuracy: "coarse" } },
  ios: { ...GRANTED, ios: { accuracy: "reduced" } },
});
const REFUSED = Platform.select({
  android: { status: "denied", canAskAgain: true, android: { accuracy: "none" } },
  ios: { status: "denied", canAskAgain: false, ios: { accuracy: "reduced" } },
});
const EXPIRED = Platform.select({
  android: REFUSED,
  ios: { status: "undetermined", canAskAgain: true },
});

function setUpLocation({ permission = PRECISE, hasServices = true } = {}) {
  const subscription = { remove: jest.fn() };
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.watchPositionAsync.mockResolvedValue(subscription);
  Location.watchHeadingAsync.mockResolvedValue(subscription);
  return { location: createLocation(), subscription };
}

async function startPositionWatch(location = setUpLocation().location) {
  const handlers = { onFix: jest.fn(), onError: jest.fn() };
  const stopWatch = await location.watchPosition(handlers);
  const [options, emitPosition, emitError] = Location.watchPositionAsync.mock.lastCall;
  return { ...handlers, stopWatch, options, emitPosition, emitError };
}

function buildPosition({ accuracy }) {
  return { coords: { latitude: -41.3, longitude: 174.8, accuracy }, timestamp: 1000 };
}

test.each([
  ["a precise grant", "granted", PRECISE],
  ["an approximate grant", "approximate", APPROXIMATE],
  ["an expired one-time grant", "undetermined", EXPIRED],
])("reports %s as %s", async (_description, expected, permission) => {
  expect(await setUpLocation({ permission }).location.getAccess()).toBe(expected);
});

test("keeps reporting a refusal as denied", async () => {
  const { location } = setUpLocation({ permission: REFUSED });

  expect([await location.requestAccess(), await location.getAccess()]).toEqual([
    "denied",
    "denied",
  ]);
});

test("tells services that are off from a refusal", async () => {
  const permission = Platform.select({ android: PRECISE, ios: REFUSED });
  const { location } = setUpLocation({ permission, hasServices: false });

  expect(await location.getAccess()).toBe("servicesOff");
});

test("asks for the best fixes without movement or network positioning", async () => {
  const { options } = await startPositionWatch();

  expect(options).toEqual({
    accuracy: Location.Accuracy.Highest,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

test("reports a fix with its own timestamp", async () => {
  const { emitPosition, onFix } = await startPositionWatch();

  emitPosition(buildPosition({ accuracy: 6 }));

  expect(onFix).toHaveBeenCalledWith({ lat: -41.3, lng: 174.8, accuracyM: 6, timestampMs: 1000 });
});

test("reports an accuracy of 0 as unknown", async () => {
  const { emitPosition, onFix } = await startPositionWatch();

  emitPosition(buildPosition({ accuracy: 0 }));

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: null }));
});

test("drops a position with a negative accuracy", async () => {
  const { emitPosition, onFix } = await startPositionWatch();

  emitPosition(buildPosition({ accuracy: -1 }));

  expect(onFix).not.toHaveBeenCalled();
});

test("passes a running watch's failure to onError", async () => {
  const { emitError, onError } = await startPositionWatch();

  emitError("Location services are disabled");

  expect(onError).toHaveBeenCalledWith(new Error("Location services are disabled"));
});

test("passes a failure to start the watch to onError", async () => {
  const { location } = setUpLocation();
  Location.watchPositionAsync.mockRejectedValue(new Error("Not authorized"));

  const { onError } = await startPositionWatch(location);

  expect(onError).toHaveBeenCalledWith(new Error("Not authorized"));
});

test("stops the native position watch", async () => {
  const { location, subscription } = setUpLocation();
  const { stopWatch } = await startPositionWatch(location);

  stopWatch();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test.each([
  [90, 90],
  [-12, 348],
  [-1, null],
])("reports a trueHeading of %d as %p", async (trueHeading, expected) => {
  const onHeading = jest.fn();
  await setUpLocation().location.watchHeading(onHeading);
  const [emitHeading] = Location.watchHeadingAsync.mock.lastCall;

  emitHeading({ trueHeading, magHeading: 5 });

  expect(onHeading).toHaveBeenCalledWith(expected);
});

test("reports an unknown heading when the compass cannot start", async () => {
  const onHeading = jest.fn();
  const { location } = setUpLocation();
  Location.watchHeadingAsync.mockRejectedValue(new Error("Not authorized"));

  await location.watchHeading(onHeading);

  expect(onHeading).toHaveBeenCalledWith(null);
});
