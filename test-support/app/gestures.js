// Gestures on the most recently rendered map. Distances and offsets from its centre are in dp.

import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

const MAP_SIZE = { width: 390, height: 640 };

async function fireGesture(testId, events) {
  fireEvent(await screen.findByTestId("map"), "layout", { nativeEvent: { layout: MAP_SIZE } });
  await act(() => new Promise(setImmediate));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await act(() => new Promise(setImmediate));
}

function fireDrag(testId, translationX, translationY) {
  const start = { translationX: 0, translationY: 0 };
  const end = { translationX, translationY, velocityX: 0, velocityY: 0 };
  return fireGesture(testId, [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    end,
    { state: State.END, ...end },
  ]);
}

export function panMap(deltaX, deltaY) {
  return fireDrag("map-pan", deltaX, deltaY);
}

export function dragPin(deltaX, deltaY) {
  return fireDrag("pin-drag", deltaX, deltaY);
}

export function tapMap(offsetX, offsetY) {
  return fireGesture("map-tap", [
    { state: State.ACTIVE, x: MAP_SIZE.width / 2 + offsetX, y: MAP_SIZE.height / 2 + offsetY },
  ]);
}

export function longPressMap(offsetX, offsetY) {
  return fireGesture("map-long-press", [
    { state: State.ACTIVE, x: MAP_SIZE.width / 2 + offsetX, y: MAP_SIZE.height / 2 + offsetY },
  ]);
}
