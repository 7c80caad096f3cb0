import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { View } from "react-native";

import { Banner, ErrorBanner } from "../../components/Banner.jsx";
import { Field } from "../../components/Field.jsx";
import { commonStyles } from "../../components/theme.js";
import { useServices } from "../../stores/hooks.js";
import { formatBytes } from "../shared/format.js";
import { DraftPhotos } from "./DraftPhotos.jsx";
import { PhotoThumbnail } from "./PhotoThumbnail.jsx";
import { PhotoActionTile } from "./PhotoTile.jsx";
import { RemovePhotoSheet } from "./RemovePhotoSheet.jsx";
import { SavedPhotoViewer } from "./SavedPhotoViewer.jsx";
import { usePhotoCapture } from "./use-photo-capture.js";

const TILE_SIZE = 83;
const SOURCE_NAMES = { camera: "the camera", library: "your photo library" };
const FAILURE_MESSAGES = {
  unreadable: "couldn't be read.",
  storageFull: "couldn't be saved. Free up some storage.",
};

/**
 * Takes, picks, previews and removes the photos of a form. `savedPhotos` count toward `maxCount`.
 */
export function PhotosField({ form, savedPhotos, maxCount }) {
  const { system } = useServices();
  const photoCount = savedPhotos.length + form.photos.length;
  const capture = usePhotoCapture({ path: form.path, limit: maxCount - photoCount });
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const [photoToRemove, setPhotoToRemove] = useState(null);
  const firstDraftNumber = savedPhotos.length + 1;

  function isDisabled(source) {
    return photoCount >= maxCount || capture.deniedSources.includes(source);
  }

  return (
    <Field label={`Photos • ${photoCount} of ${maxCount}`} error={form.fieldErrors.photoIds}>
      {/* Not a ConfirmSheet: see FullScreenModal on opening the camera from a modal. */}
      {capture.lowFreeBytes !== null && (
        <Banner
          title="This phone is almost full"
          message={`Only ${formatBytes(capture.lowFreeBytes)} is free. If it fills up, new photos and records can't be saved.`}
          actionLabel="Take photo anyway"
          onAction={() => capture.openPicker("camera")}
        />
      )}
      <View style={commonStyles.wrappingRow}>
        <PhotoActionTile
          size={TILE_SIZE}
          icon={Camera}
          caption="Camera"
          disabled={isDisabled("camera")}
          onPress={() => capture.openPicker("camera", { checksStorage: true })}
        />
        <PhotoActionTile
          size={TILE_SIZE}
          icon={Images}
          caption="Library"
          disabled={isDisabled("library")}
          onPress={() => capture.openPicker("library")}
        />
        {savedPhotos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            number={index + 1}
            size={TILE_SIZE}
            removeLabel={`Remove photo ${index + 1}`}
            onPress={() => setOpenPhotoId(photo.id)}
            onRemove={() => setPhotoToRemove(photo)}
          />
        ))}
        <DraftPhotos form={form} firstNumber={firstDraftNumber} size={TILE_SIZE} />
      </View>

      {form.photos.map(({ id, status }, index) => (
        <ErrorBanner
          key={id}
          message={
            FAILURE_MESSAGES[status] &&
            `Photo ${firstDraftNumber + index} ${FAILURE_MESSAGES[status]}`
          }
        />
      ))}
      <ErrorBanner message={capture.errorMessage} />
      {capture.deniedSources.length > 0 && (
        <Banner
          icon={Camera}
          message={`TrapTally isn't allowed to use ${capture.deniedSources.map((source) => SOURCE_NAMES[source]).join(" or ")}.`}
          actionLabel="Open settings"
          onAction={system.openSettings}
        />
      )}

      <SavedPhotoViewer
        photos={savedPhotos}
        photoId={openPhotoId}
        onPhotoIdChange={setOpenPhotoId}
      />
      {photoToRemove && (
        <RemovePhotoSheet photo={photoToRemove} onClose={() => setPhotoToRemove(null)} />
      )}
    </Field>
  );
}
