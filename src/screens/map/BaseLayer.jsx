import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { getTileKey } from "../../../domain/tiles.js";
import { getCameraTransform, TILE_SIZE } from "./camera.js";
import { GridLayer } from "./GridLayer.jsx";
import { useTileImages } from "./use-tile-images.js";

// Tiles overlap slightly, which hides the seams that fractional positions leave.
const DRAWN_TILE_SIZE = TILE_SIZE + 0.7;

// Each image keeps its natural size and is scaled by a transform, so no large bitmap is allocated.
function getTileTransform({ z, x, y }, camera) {
  return getCameraTransform({ x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z, zoom: z }, camera);
}

/** The background of a map: tiles where there are any, over the plain grid. */
export function BaseLayer({ viewport }) {
  const { images, isComplete } = useTileImages(viewport);
  return (
    <View aria-hidden style={styles.layer}>
      {!isComplete && <GridLayer viewport={viewport} />}
      {images.map((image) => (
        <Image
          key={getTileKey(image)}
          testID={`map-tile-${image.z}`}
          source={image.source}
          cachePolicy="memory"
          style={[styles.tile, { transform: getTileTransform(image, viewport.camera) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  tile: { position: "absolute", width: DRAWN_TILE_SIZE, height: DRAWN_TILE_SIZE },
});
