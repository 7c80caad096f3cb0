import { AppState, Platform } from "react-native";

import { appState } from "./app-state.js";

const STATE_SEQUENCE = Platform.select({
  android: ["background", "active"],
  ios: ["inactive", "background", "active"],
});

test("reports leaving and returning to the foreground once each", () => {
  const listener = jest.fn();
  AppState.currentState = "active";
  appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  for (const state of STATE_SEQUENCE) emitState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("removes its native listener on unsubscribe", () => {
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = appState.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
