import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { WORLD_TILES } from "../../../assets/world-tiles/index.js";
import {
  getTileKey,
  listTileAndAncestors,
  listTiles,
  removeDuplicateTiles,
} from "../../../domain/tiles.js";
import { ignoreStorageError } from "../../storage/storage-error.js";
import { useProject, useWorkspace } from "../../stores/hooks.js";
import { ignoreApiError } from "../../sync/api-error.js";
import { getViewportBounds, OVERSCAN } from "./camera.js";

/** A missing tile is drawn from an ancestor at most this many zoom levels above it. */
const MAX_ANCESTOR_DEPTH = 4;

async function findNearestImage(tile, files, getPath) {
  for (const candidate of listTileAndAncestors(tile, MAX_ANCESTOR_DEPTH)) {
    const bundledSource = WORLD_TILES[getTileKey(candidate)];
    if (bundledSource) return { ...candidate, source: bundledSource };
    const path = await getPath(candidate);
    if (path) return { ...candidate, source: { uri: await files.getUri(path) } };
  }
  return null;
}

/**
 * Returns the tile `images` for a viewport, lowest zoom first, and whether they leave no gap.
 * Tiles on the phone come first, and better ones follow as they download.
 */
export function useTileImages(viewport) {
  const { tileCache, syncStore, services } = useWorkspace();
  const projectId = useProject().id;
  const isOnline = useStore(
    syncStore,
    (state) => state.isConnected && state.cycleResult !== "unreachable",
  );
  const [result, setResult] = useState({ images: [], previousImages: [], isComplete: false });
  const zoom = Math.round(viewport.camera.zoom);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const tiles = listTiles(getViewportBounds(viewport, OVERSCAN), zoom);

    function showImages(images) {
      if (signal.aborted) return;
      setResult((previous) => ({
        images: images.filter(Boolean),
        previousImages: previous.images,
        isComplete: images.every(Boolean),
      }));
    }

    async function loadImages() {
      const images = await Promise.all(
        tiles.map((tile) =>
          findNearestImage(tile, services.files, (candidate) =>
            tileCache.findPath(projectId, candidate),
          ),
        ),
      );
      showImages(images);
      if (!isOnline) return;

      await Promise.all(
        tiles.map(async (tile, index) => {
          if (images[index]?.z === zoom) return;
          const image = await findNearestImage(tile, services.files, (candidate) =>
            tileCache.fetchPath(projectId, candidate, signal),
          );
          if (!image || image.z === images[index]?.z) return;
          images[index] = image;
          showImages(images);
        }),
      );
    }

    loadImages().catch(ignoreApiError).catch(ignoreStorageError);
    return () => abortController.abort();
  }, [tileCache, services, projectId, isOnline, viewport, zoom]);

  // The previous tiles stay underneath while the new ones decode, so that zooming does not flash.
  const backgroundImages = result.previousImages.filter((image) => image.z <= zoom);
  const images = removeDuplicateTiles([...backgroundImages, ...result.images])
    .filter((image) => Math.abs(zoom - image.z) <= MAX_ANCESTOR_DEPTH)
    .sort((first, second) => first.z - second.z);
  return { images, isComplete: result.isComplete };
}
