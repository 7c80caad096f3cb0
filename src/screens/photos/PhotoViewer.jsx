import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gallery } from "react-native-zoom-toolkit";

import { FullScreenModal } from "../../components/FullScreenModal.jsx";
import { Header } from "../../components/Header.jsx";
import { IconButton } from "../../components/IconButton.jsx";
import { colors } from "../../components/theme.js";
import { PhotoPage } from "./PhotoPage.jsx";

const MOUNTED_PAGE_COUNT = 3;

/**
 * Shows `photos[index]` full screen, with swipe, pinch and double-tap zoom. `children` are its
 * caption. `onPhotoIdChange` receives the id of the photo in view, or null to close.
 */
export function PhotoViewer({ photos, index, onPhotoIdChange, actions, children }) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [bounds, setBounds] = useState({ width, height: height / 2 });
  const galleryRef = useRef(null);

  function handleLayout({ nativeEvent: { layout } }) {
    setBounds({ width: layout.width, height: layout.height });
  }

  function renderStepButton(icon, label, targetIndex) {
    return (
      <IconButton
        icon={icon}
        label={label}
        color={colors.inverseText}
        disabled={!photos[targetIndex]}
        onPress={() => galleryRef.current.setIndex(targetIndex)}
      />
    );
  }

  return (
    <FullScreenModal onClose={() => onPhotoIdChange(null)}>
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={[
          styles.viewer,
          { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Header
          isDark
          title={`${index + 1} of ${photos.length}`}
          onClose={() => onPhotoIdChange(null)}
        >
          {photos.length > 1 && renderStepButton(ChevronLeft, "Previous photo", index - 1)}
          {photos.length > 1 && renderStepButton(ChevronRight, "Next photo", index + 1)}
          {actions}
        </Header>
        <View onLayout={handleLayout} style={styles.pages}>
          <Gallery
            // Gallery keeps its first onIndexChange, so it is mounted again when the photos change.
            key={photos.map((photo) => photo.id).join()}
            ref={galleryRef}
            data={photos}
            initialIndex={index}
            windowSize={MOUNTED_PAGE_COUNT}
            tapOnEdgeToItem={false}
            keyExtractor={(photo) => photo.id}
            renderItem={(photo) => <PhotoPage photo={photo} bounds={bounds} />}
            onIndexChange={(nextIndex) => onPhotoIdChange(photos[nextIndex].id)}
          />
        </View>
        {children}
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewerBackground },
  pages: { flex: 1, overflow: "hidden" },
});
