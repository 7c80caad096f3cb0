import { Gesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { panCamera, zoomCamera } from "./camera.js";

const INERTIA_ANIMATION = {
  duration: 600,
  easing: Easing.out(Easing.cubic),
  // With the phone's reduced motion setting, the map would jump to the end of the movement.
  reduceMotion: ReduceMotion.Never,
};
// A cubic ease-out starts at three times its mean speed, so this distance continues the finger's.
const INERTIA_SECONDS = INERTIA_ANIMATION.duration / 3000;

// Below Android's 8 dp scroll threshold, so that a map inside a scroll view receives the drag.
const MIN_PAN_DISTANCE = 7;
const MAX_TAP_DISTANCE = 24;

/** Returns the pan, pinch, tap, double-tap and long-press gestures of a `useMap` map. */
export function useMapGesture({ map, onTap, onDoubleTap, onLongPress, onDragStart }) {
  const { liveCamera, renderLiveCamera } = map;
  const { size } = map.viewport;
  const pinchFocus = useSharedValue({ x: size.width / 2, y: size.height / 2 });

  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onBegin(() => cancelAnimation(liveCamera))
    .onStart(() => scheduleOnRN(onDragStart))
    .onChange((event) => liveCamera.set(panCamera(liveCamera.get(), event.changeX, event.changeY)))
    .onEnd((event) => {
      const target = panCamera(
        liveCamera.get(),
        event.velocityX * INERTIA_SECONDS,
        event.velocityY * INERTIA_SECONDS,
      );
      renderLiveCamera();
      liveCamera.set(withTiming(target, INERTIA_ANIMATION, renderLiveCamera));
    });

  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    // The event's own focal point is not relative to the view on every platform. Touches are.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (second) pinchFocus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onStart(() => scheduleOnRN(onDragStart))
    .onChange((event) =>
      liveCamera.set(
        zoomCamera(liveCamera.get(), Math.log2(event.scaleChange), pinchFocus.get(), size),
      ),
    )
    .onEnd(() => renderLiveCamera());

  const longPress = Gesture.LongPress()
    .withTestId("map-long-press")
    .enabled(Boolean(onLongPress))
    .runOnJS(true)
    .onStart(({ x, y }) => onLongPress({ x, y }));
  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .enabled(Boolean(onTap))
    .runOnJS(true)
    .onStart(({ x, y }) => onTap({ x, y }));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(({ x, y }) => onDoubleTap({ x, y }));

  // A tap does not wait for a possible second one, so a pin opens at once.
  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    longPress,
    Gesture.Simultaneous(tap, doubleTap),
  );
}
