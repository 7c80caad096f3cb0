import { useCallback, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { areCamerasApart, isRenderOutdated, zoomCamera } from "./camera.js";

const MOVE_ANIMATION = { duration: 250 };
const MAX_ANIMATED_DISTANCE = 1200;
const MAX_ANIMATED_ZOOM_CHANGE = 2;

/**
 * Holds the camera of a map. `liveCamera` changes on the UI thread with every frame of a gesture.
 * `viewport.camera`, which React renders, follows when the movement ends or passes the overscan.
 *
 * @param {object} options
 * @param {(size: object) => object} options.getInitialCamera
 * @param {number} options.estimatedHeight The height of the map until it is measured.
 */
export function useMap({ getInitialCamera, estimatedHeight }) {
  const { width } = useWindowDimensions();
  const [size, setSize] = useState({ width, height: estimatedHeight });
  const [camera, setCamera] = useState(() => getInitialCamera(size));
  const liveCamera = useSharedValue(camera);
  const renderedCamera = useSharedValue(camera);

  const renderLiveCamera = useCallback(() => {
    "worklet";
    renderedCamera.set(liveCamera.get());
    scheduleOnRN(setCamera, liveCamera.get());
  }, [liveCamera, renderedCamera]);

  useAnimatedReaction(
    () => liveCamera.get(),
    (currentCamera) => {
      if (isRenderOutdated(renderedCamera.get(), currentCamera)) renderLiveCamera();
    },
  );

  const jumpToCamera = useCallback(
    (target) => {
      renderedCamera.set(target);
      liveCamera.set(target);
      setCamera(target);
    },
    [liveCamera, renderedCamera],
  );

  const moveToCamera = useCallback(
    (target) => {
      if (
        areCamerasApart(liveCamera.get(), target, MAX_ANIMATED_DISTANCE, MAX_ANIMATED_ZOOM_CHANGE)
      )
        jumpToCamera(target);
      else liveCamera.set(withTiming(target, MOVE_ANIMATION, renderLiveCamera));
    },
    [liveCamera, jumpToCamera, renderLiveCamera],
  );

  return {
    viewport: useMemo(() => ({ camera, size }), [camera, size]),
    liveCamera,
    renderLiveCamera,
    jumpToCamera,
    moveToCamera,

    changeZoom(zoomChange, focus = { x: size.width / 2, y: size.height / 2 }) {
      moveToCamera(zoomCamera(liveCamera.get(), zoomChange, focus, size));
    },

    handleLayout({ nativeEvent: { layout } }) {
      // A screen that is not in view can be measured as empty.
      const isNewSize =
        layout.height > 0 && (layout.width !== size.width || layout.height !== size.height);
      if (isNewSize) setSize({ width: layout.width, height: layout.height });
    },
  };
}
