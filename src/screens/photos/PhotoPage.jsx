import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import { Text } from "../../components/Text.jsx";
import { colors, commonStyles, radius, spacing } from "../../components/theme.js";
import { usePhotoUri } from "./use-photo-uri.js";

function getAbsenceMessage(photo, hasThumbnail) {
  if (photo.isAwaited) return "This photo hasn't been uploaded yet.";
  if (!photo.remoteKey) return "This photo's file is missing from this phone.";
  return `${hasThumbnail ? "The full photo" : "This photo"} isn't on this phone. It downloads when you have signal.`;
}

/**
 * One photo of the viewer, fitted to `bounds`. Its thumbnail shows until the full file is there.
 */
export function PhotoPage({ photo, bounds }) {
  const fullImage = usePhotoUri(photo, "full");
  const thumbnail = usePhotoUri(photo, "thumbnail");
  const uri = fullImage.uri ?? thumbnail.uri;

  return (
    <View
      style={[
        commonStyles.centered,
        uri ? fitContainer(photo.width / photo.height, bounds) : bounds,
      ]}
    >
      {uri && (
        <Image
          source={{ uri }}
          alt="Photo"
          cachePolicy="none"
          allowDownscaling={false}
          contentFit="contain"
          style={styles.image}
        />
      )}
      {fullImage.isLoading && <ActivityIndicator size="large" color={colors.inverseText} />}
      {!fullImage.isLoading && !fullImage.uri && (
        <View style={styles.notice}>
          <ImageOff size={32} color={colors.inverseText} />
          <Text color={colors.inverseText} isCentered>
            {getAbsenceMessage(photo, Boolean(uri))}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: "absolute", width: "100%", height: "100%" },
  notice: {
    alignItems: "center",
    gap: spacing.sm,
    margin: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.viewerBackground,
  },
});
