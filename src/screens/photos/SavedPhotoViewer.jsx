import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { View } from "react-native";

import { ErrorBanner } from "../../components/Banner.jsx";
import { IconButton } from "../../components/IconButton.jsx";
import { colors, spacing } from "../../components/theme.js";
import { usePermission, useWorkspace } from "../../stores/hooks.js";
import { sharePhoto } from "../../stores/photo-actions.js";
import { useSubmit } from "../shared/use-submit.js";
import { PhotoCaption } from "./PhotoCaption.jsx";
import { PhotoViewer } from "./PhotoViewer.jsx";
import { RemovePhotoSheet } from "./RemovePhotoSheet.jsx";

/** The viewer for saved photos. It is open while `photoId` names one of `photos`. */
export function SavedPhotoViewer({ photos, photoId, onPhotoIdChange }) {
  const workspace = useWorkspace();
  const canRemove = usePermission("photo.remove");
  const [isRemoving, setIsRemoving] = useState(false);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const sharing = useSubmit(() => sharePhoto(workspace, photo));
  if (!photo) return null;

  return (
    <PhotoViewer
      photos={photos}
      index={index}
      onPhotoIdChange={onPhotoIdChange}
      actions={
        <IconButton
          icon={Share2}
          label="Share photo"
          color={colors.inverseText}
          disabled={Boolean(photo.isAwaited)}
          onPress={sharing.submit}
        />
      }
    >
      <ErrorBanner message={sharing.errorMessage} />
      <View style={{ flexDirection: "row" }}>
        <PhotoCaption photo={photo} />
        {canRemove && photo.parentType === "asset" && (
          <IconButton
            icon={Trash}
            label="Remove this photo"
            color={colors.inverseText}
            onPress={() => setIsRemoving(true)}
            style={{ margin: spacing.sm }}
          />
        )}
      </View>
      {isRemoving && <RemovePhotoSheet photo={photo} onClose={() => setIsRemoving(false)} />}
    </PhotoViewer>
  );
}
