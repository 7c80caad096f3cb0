import { act, screen } from "@testing-library/react-native";

import { renderOfflineAsset } from "../../test-support/app/render-app.jsx";
import { findControl, pressControls } from "../../test-support/app/user-actions.js";

/** Presses the controls in turn at one position, `intervalMs` apart. */
async function tapAtOnePosition(names, intervalMs) {
  const startMs = performance.now() * 1000;
  for (const [index, name] of names.entries()) {
    const control = await findControl(name);
    const event = {
      persist() {},
      currentTarget: { measure() {} },
      nativeEvent: { pageX: 200, pageY: 800, timestamp: startMs + index * intervalMs },
    };
    await act(async () => {
      control.props.onResponderGrant(event);
      control.props.onResponderRelease(event);
    });
  }
}

test("a double tap on Log check does not press Save on the next screen", async () => {
  const { worker } = await renderOfflineAsset();
  await tapAtOnePosition(["Log check", "Save check"], 200);
  expect(worker.getEntries()).toEqual([]);
});

test("a deliberate second tap at the same position is accepted", async () => {
  const { worker } = await renderOfflineAsset();
  await tapAtOnePosition(["Log check", "Save check"], 500);
  expect(worker.getEntries()).toHaveLength(1);
});

test("quick taps on one control all count", async () => {
  await renderOfflineAsset();
  await pressControls("Log check", "Catch");

  await tapAtOnePosition(["Count: one more", "Count: one more"], 100);

  expect(screen.getByLabelText("Count")).toHaveDisplayValue("3");
});
