import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "../../components/theme.js";
import { getViewportBounds, OVERSCAN, toScreenPoint } from "./camera.js";

const CELLS_PER_TILE = 4;

function buildGridPath(viewport, canvasSize) {
  const { camera } = viewport;
  const { minX, minY, maxX, maxY } = getViewportBounds(viewport, OVERSCAN);
  const step = 1 / (CELLS_PER_TILE * 2 ** Math.floor(camera.zoom));
  let path = "";
  for (let x = Math.ceil(minX / step) * step; x < maxX; x += step)
    path += `M${toScreenPoint({ x, y: 0 }, camera, canvasSize).x} 0V${canvasSize.height}`;
  for (let y = Math.ceil(minY / step) * step; y < maxY; y += step)
    path += `M0 ${toScreenPoint({ x: 0, y }, camera, canvasSize).y}H${canvasSize.width}`;
  return path;
}

/** The plain grid that shows where there is no tile. It is one path, fixed to the ground. */
export function GridLayer({ viewport }) {
  const canvasSize = {
    width: viewport.size.width + 2 * OVERSCAN,
    height: viewport.size.height + 2 * OVERSCAN,
  };
  return (
    <Svg {...canvasSize} testID="map-grid" style={styles.grid}>
      <Path d={buildGridPath(viewport, canvasSize)} stroke={colors.mapGrid} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  grid: { position: "absolute", left: -OVERSCAN, top: -OVERSCAN },
});
