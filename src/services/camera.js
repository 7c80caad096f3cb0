import * as ImagePicker from "expo-image-picker";

import { getCaptureTime } from "./capture-time.js";
import { getPermissionStatus } from "./permission-status.js";

// At quality 1 the picker copies a library file without decoding it, so it is compressed only once
// and one unreadable image does not fail the whole selection. The copy may be HEIC.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1, exif: true };

/** A cancelled, failed or absent result has no assets. */
function listPickedPhotos(result) {
  return (result?.assets ?? []).map(({ uri, exif }) => ({ uri, takenAt: getCaptureTime(exif) }));
}

/** Creates the camera service. A picked photo is `{ uri, takenAt }`, in the cache directory. */
export function createCamera() {
  let wasRequested = false;

  return {
    async getPermissions() {
      const camera = await ImagePicker.getCameraPermissionsAsync();
      const library = await ImagePicker.getMediaLibraryPermissionsAsync();
      return { camera: getPermissionStatus(camera, { wasRequested }), library: library.status };
    },

    /** Asks for permission. Resolves to no photos when the user refuses or cancels. */
    async takePhoto() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      wasRequested = true;
      if (!granted) return [];

      try {
        return listPickedPhotos(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
      } catch (error) {
        // Android 9 and older also ask for the storage permission at this point.
        if (error.code === "ERR_USER_REJECTED_PERMISSIONS") return [];
        throw error;
      }
    },

    /** Opens the system photo picker, which needs no permission. */
    async pickPhotos({ limit }) {
      // A selectionLimit of 0 means unlimited.
      if (limit < 1) return [];

      const result = await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: limit,
      });
      return listPickedPhotos(result).slice(0, limit);
    },

    /** Returns, once, the photos picked while Android had destroyed the app's activity. */
    getPendingPhotos: async () => listPickedPhotos(await ImagePicker.getPendingResultAsync()),
  };
}
