import { notificationAsync, selectionAsync } from "expo-haptics";

import { haptics } from "./haptics.js";

jest.mock("expo-haptics");

test.each([
  ["notifySuccess", "success"],
  ["notifyError", "error"],
])("%s plays the %s pattern", (functionName, expectedType) => {
  notificationAsync.mockResolvedValue();

  haptics[functionName]();

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});

test("does not fail on a device that cannot vibrate", async () => {
  selectionAsync.mockRejectedValue(new Error("Not available"));

  expect(await haptics.notifySelection()).toBeUndefined();
});
