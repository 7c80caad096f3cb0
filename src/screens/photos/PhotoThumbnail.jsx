import Clock from "lucide-react-native/icons/clock";
import ImageOff from "lucide-react-native/icons/image-off";

import { IconCircle } from "../../components/IconCircle.jsx";
import { colors } from "../../components/theme.js";
import { PhotoTile } from "./PhotoTile.jsx";
import { usePhotoUri } from "./use-photo-uri.js";
import { useUploadState } from "./use-upload-state.js";

/** The thumbnail of a saved photo, with a badge until it is uploaded. `number` counts from 1. */
export function PhotoThumbnail({ photo, number, ...tileProps }) {
  const image = usePhotoUri(photo, "thumbnail");
  const { icon: StateIcon, text, badgeColor } = useUploadState(photo);

  return (
    <PhotoTile
      {...image}
      label={`Photo ${number}, ${text}`}
      icon={photo.isAwaited ? Clock : ImageOff}
      caption={photo.isAwaited ? "To come" : "Not on phone"}
      {...tileProps}
    >
      {badgeColor && (
        <IconCircle size={22} backgroundColor={badgeColor}>
          <StateIcon size={14} color={colors.inverseText} />
        </IconCircle>
      )}
    </PhotoTile>
  );
}
