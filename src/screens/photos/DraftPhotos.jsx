import ImageOff from "lucide-react-native/icons/image-off";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";

import { IconButton } from "../../components/IconButton.jsx";
import { colors, tones } from "../../components/theme.js";
import { useWorkspace } from "../../stores/hooks.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { PhotoTile } from "./PhotoTile.jsx";
import { PhotoViewer } from "./PhotoViewer.jsx";
import { usePhotoUri } from "./use-photo-uri.js";

function ReadyPhotoTile({ photo, ...tileProps }) {
  return (
    <PhotoTile
      {...usePhotoUri(photo, "thumbnail")}
      icon={ImageOff}
      caption="Missing"
      {...tileProps}
    />
  );
}

function DraftPhotoTile({ photo, number, onOpen, onRetry, ...tileProps }) {
  const props = { ...tileProps, removeLabel: `Remove photo ${number}` };
  if (photo.status === "ready")
    return (
      <ReadyPhotoTile {...props} photo={photo} label={`Preview photo ${number}`} onPress={onOpen} />
    );
  if (photo.status === "processing")
    return <PhotoTile {...props} isLoading label={`Preparing photo ${number}`} />;
  return (
    <PhotoTile
      {...props}
      tone={tones.red}
      icon={TriangleAlert}
      caption="Try again"
      label={`Try photo ${number} again`}
      onPress={onRetry}
    />
  );
}

/** The tiles of the photos in a form's draft, with preview and removal. */
export function DraftPhotos({ form, firstNumber, size }) {
  const { drafts } = useWorkspace();
  const [previewId, setPreviewId] = useState(null);
  const [photoToRemove, setPhotoToRemove] = useState(null);
  const readyPhotos = form.photos.filter((photo) => photo.status === "ready");
  const previewIndex = readyPhotos.findIndex((photo) => photo.id === previewId);

  const removalSheet = photoToRemove && (
    <ConfirmSheet
      title="Remove this photo?"
      message="A photo taken in TrapTally has no other copy."
      confirmLabel="Remove photo"
      onConfirm={() => drafts.removePhoto(form.path, photoToRemove)}
      onClose={() => setPhotoToRemove(null)}
    />
  );

  return (
    <>
      {form.photos.map((photo, index) => (
        <DraftPhotoTile
          key={photo.id}
          photo={photo}
          number={firstNumber + index}
          size={size}
          onOpen={() => setPreviewId(photo.id)}
          onRetry={() => drafts.retryPhoto(form.path, photo)}
          onRemove={() => setPhotoToRemove(photo)}
        />
      ))}
      {previewIndex === -1 ? (
        removalSheet
      ) : (
        <PhotoViewer
          photos={readyPhotos}
          index={previewIndex}
          onPhotoIdChange={setPreviewId}
          actions={
            <IconButton
              icon={Trash}
              label="Remove this photo"
              color={colors.inverseText}
              onPress={() => setPhotoToRemove(readyPhotos[previewIndex])}
            />
          }
        >
          {removalSheet}
        </PhotoViewer>
      )}
    </>
  );
}
