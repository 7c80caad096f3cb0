// Runs netinfo's own JavaScript over a mock of its native module.

import { setImmediate as flushPromises } from "node:timers/promises";

import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { createConnectivity } from "./connectivity.js";

jest.mock("@react-native-community/netinfo", () => {
  require("react-native").NativeModules.RNCNetInfo.configure = jest.fn();
  return jest.requireActual("@react-native-community/netinfo");
});

/** Only Android reports reachability itself. Without it netinfo would probe a host. */
function setNativeState(isConnected) {
  const state = Platform.select({
    android: { type: "cellular", isConnected, isInternetReachable: false },
    ios: { type: "cellular", isConnected },
  });
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  return state;
}

function emitNativeState(isConnected) {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", setNativeState(isConnected));
}

async function subscribeToConnectivity({ isConnected }) {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("No network"));
  const appState = { subscribe: jest.fn(() => jest.fn()) };
  const states = [];
  setNativeState(isConnected);
  const unsubscribe = createConnectivity({ appState }).subscribe((state) => states.push(state));
  await flushPromises();
  return { states, unsubscribe, fetchSpy, emitAppState: appState.subscribe.mock.lastCall[0] };
}

test("reports the current state and then each change once", async () => {
  const { states } = await subscribeToConnectivity({ isConnected: true });

  for (const isConnected of [true, false, false, true]) emitNativeState(isConnected);

  expect(states).toEqual([true, false, true]);
});

test("reports an unknown state as connected", async () => {
  const { states } = await subscribeToConnectivity({ isConnected: null });

  expect(states).toEqual([true]);
});

test("sends no reachability probe", async () => {
  const { fetchSpy } = await subscribeToConnectivity({ isConnected: true });

  expect(fetchSpy).not.toHaveBeenCalled();
});

test("finds a connection that returned while the app was in the background", async () => {
  const { states, emitAppState } = await subscribeToConnectivity({ isConnected: false });
  setNativeState(true);

  emitAppState(true);
  await flushPromises();

  expect(states).toEqual([false, true]);
});

test("reports nothing after unsubscribe", async () => {
  const { states, unsubscribe } = await subscribeToConnectivity({ isConnected: true });

  unsubscribe();
  emitNativeState(false);

  expect(states).toEqual([true]);
});
