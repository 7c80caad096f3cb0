import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

import { toWorldPoint } from "../../../domain/mercator.js";
import { useAppStores, useLocation, useWorkspace } from "../../stores/hooks.js";
import { areCamerasApart, FIELD_ZOOM, fitCamera, WORLD_CAMERA } from "./camera.js";
import { useMap } from "./use-map.js";

const ESTIMATED_HEIGHT_RATIO = 0.75;
const MIN_FOLLOW_ZOOM = 15;
const MIN_FOLLOW_DISTANCE = 8;
const REMEMBER_DELAY_MS = 300;

function fitAssetsOrPosition(assets, fix, size) {
  if (assets.length > 0) return fitCamera(assets.map(toWorldPoint), size);
  return fix ? fitCamera([toWorldPoint(fix)], size) : WORLD_CAMERA;
}

function useFollowing({ liveCamera, moveToCamera }, isFollowing) {
  const { location } = useAppStores();

  useFocusEffect(
    useCallback(() => {
      if (!isFollowing) return undefined;

      function centreOnFix({ fix }, zoom) {
        const target = fix && { ...toWorldPoint(fix), zoom };
        if (target && areCamerasApart(liveCamera.get(), target, MIN_FOLLOW_DISTANCE, 0))
          moveToCamera(target);
      }

      centreOnFix(
        location.getState(),
        liveCamera.get().zoom < MIN_FOLLOW_ZOOM ? FIELD_ZOOM : liveCamera.get().zoom,
      );
      return location.subscribe((state) => centreOnFix(state, liveCamera.get().zoom));
    }, [location, liveCamera, moveToCamera, isFollowing]),
  );
}

/**
 * A `useMap` map with a `mode`: "fit" keeps `fittedPositions` in view (or the user, when there are
 * none), "follow" keeps the user in the centre, and "free" leaves the camera to the user.
 *
 * @param {object} options
 * @param {string} [options.viewKey] The preference under which the user's view is remembered.
 */
export function useAssetCamera({ fittedPositions, viewKey }) {
  const { preferences } = useWorkspace();
  const [rememberedCamera] = useState(() => preferences.getState()[viewKey]);
  const [mode, setMode] = useState(rememberedCamera ? "free" : "fit");
  const fittedFix = useLocation((state) =>
    mode === "fit" && fittedPositions.length === 0 ? state.fix : null,
  );
  const map = useMap({
    getInitialCamera: (size) =>
      rememberedCamera ?? fitAssetsOrPosition(fittedPositions, fittedFix, size),
    estimatedHeight: useWindowDimensions().height * ESTIMATED_HEIGHT_RATIO,
  });
  const { jumpToCamera } = map;
  const { camera, size } = map.viewport;

  useEffect(() => {
    if (mode === "fit") jumpToCamera(fitAssetsOrPosition(fittedPositions, fittedFix, size));
  }, [mode, fittedPositions, fittedFix, size, jumpToCamera]);

  useEffect(() => {
    if (!viewKey) return undefined;
    const timer = setTimeout(
      () => preferences.setPreference(viewKey, mode === "fit" ? null : camera),
      REMEMBER_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [preferences, viewKey, mode, camera]);

  useFollowing(map, mode === "follow");
  return { map, mode, setMode };
}
