import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { assetTypeColors } from "../../components/theme.js";
import { fromScreenPoint, toScreenPoint } from "./camera.js";
import { PIN_SIZE } from "./markers.js";
import { PinShape } from "./PinShape.jsx";

const TOUCH_PADDING = 16;

/**
 * A pin at the world `point` over a `useMap` map. `onDrop` receives the point where it is released.
 */
export function DraggablePin({ map, point: { x, y }, type, label, onDrop }) {
  const { liveCamera } = map;
  const { size } = map.viewport;
  const livePoint = useSharedValue({ x, y });
  const isDragging = useSharedValue(false);

  useEffect(() => {
    // A GPS fix that arrives during a drag must not pull the pin from under the finger.
    if (!isDragging.get()) livePoint.set({ x, y });
  }, [livePoint, isDragging, x, y]);

  const drag = Gesture.Pan()
    .withTestId("pin-drag")
    .minDistance(2)
    .onStart(() => isDragging.set(true))
    .onChange((event) => {
      const current = toScreenPoint(livePoint.get(), liveCamera.get(), size);
      const next = {
        x: clamp(current.x + event.changeX, 0, size.width),
        y: clamp(current.y + event.changeY, TOUCH_PADDING, size.height),
      };
      livePoint.set(fromScreenPoint(next, liveCamera.get(), size));
    })
    .onEnd(() => {
      isDragging.set(false);
      scheduleOnRN(onDrop, livePoint.get());
    });

  const positionStyle = useAnimatedStyle(() => {
    const screenPoint = toScreenPoint(livePoint.get(), liveCamera.get(), size);
    return { transform: [{ translateX: screenPoint.x }, { translateY: screenPoint.y }] };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        role="img"
        aria-label="Pin to drag into position"
        style={[styles.pin, positionStyle]}
      >
        <PinShape type={type} color={assetTypeColors[type]} label={label} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: "absolute",
    left: -PIN_SIZE.width / 2 - TOUCH_PADDING,
    top: -PIN_SIZE.height - TOUCH_PADDING,
    padding: TOUCH_PADDING,
  },
});
