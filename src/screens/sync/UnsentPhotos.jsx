import { FlatList } from "react-native";

import { ErrorBanner } from "../../components/Banner.jsx";
import { Text } from "../../components/Text.jsx";
import { spacing } from "../../components/theme.js";
import { useWorkspace } from "../../stores/hooks.js";
import { sharePhoto } from "../../stores/photo-actions.js";
import { PhotoThumbnail } from "../photos/PhotoThumbnail.jsx";
import { useSubmit } from "../shared/use-submit.js";

/** A row of the photos that exist only on this phone. Pressing one shares it. */
export function UnsentPhotos({ photos }) {
  const workspace = useWorkspace();
  const sharing = useSubmit((photo) => sharePhoto(workspace, photo));
  const presentPhotos = photos.filter((photo) => photo.failureCode !== "missing_file");
  if (presentPhotos.length === 0) return null;

  return (
    <>
      <FlatList
        horizontal
        data={presentPhotos}
        contentContainerStyle={{ gap: spacing.sm }}
        renderItem={({ item, index }) => (
          <PhotoThumbnail
            photo={item}
            label={`Share photo ${index + 1}`}
            size={56}
            onPress={() => sharing.submit(item)}
          />
        )}
      />
      <Text variant="caption">Tap a photo to send a copy another way.</Text>
      <ErrorBanner message={sharing.errorMessage} />
    </>
  );
}
