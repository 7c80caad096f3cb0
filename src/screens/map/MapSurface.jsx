import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { colors } from "../../components/theme.js";
import { BaseLayer } from "./BaseLayer.jsx";
import { areCamerasApart, getCameraTransform } from "./camera.js";
import { useMapGesture } from "./use-map-gesture.js";
import { PositionDot } from "./PositionDot.jsx";

// View transforms are 32-bit floats, which stay exact to a pixel within these limits.
const MAX_ORIGIN_DISTANCE = 20_000;
const MAX_ORIGIN_ZOOM_CHANGE = 5;

// The UI thread owns the outer transform, and React owns the inner one together with the content.
// Both refer to a fixed origin, so neither has to change in the same frame as the other.
function CameraView({ origin, camera, liveCamera, children }) {
  const liveStyle = useAnimatedStyle(() => ({
    transform: getCameraTransform(origin, liveCamera.get()),
  }));
  return (
    <Animated.View style={[styles.layer, liveStyle]}>
      <View style={[styles.layer, { transform: getCameraTransform(camera, origin) }]}>
        {children}
      </View>
    </Animated.View>
  );
}

/**
 * Fills its parent with a `useMap` map: tiles, the user's position, and `children` positioned for
 * `map.viewport`. The other props are the handlers of `useMapGesture`.
 */
export function MapSurface({ map, children, ...handlers }) {
  const { camera } = map.viewport;
  const gesture = useMapGesture({ map, ...handlers });
  const [origin, setOrigin] = useState(camera);
  if (areCamerasApart(origin, camera, MAX_ORIGIN_DISTANCE, MAX_ORIGIN_ZOOM_CHANGE))
    setOrigin(camera);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="map"
        collapsable={false}
        onLayout={map.handleLayout}
        style={[styles.layer, styles.surface]}
      >
        <CameraView
          key={`${origin.x} ${origin.y} ${origin.zoom}`}
          origin={origin}
          camera={camera}
          liveCamera={map.liveCamera}
        >
          <BaseLayer viewport={map.viewport} />
          {children}
          <PositionDot viewport={map.viewport} />
        </CameraView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0 },
  surface: { overflow: "hidden", backgroundColor: colors.mapBackground },
});
