import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useContext, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { RevealViewContext } from "./FormScrollView.jsx";
import { IconText } from "./IconText.jsx";
import { Text } from "./Text.jsx";
import { tones } from "./theme.js";
import { useAnnouncement } from "./use-announcement.js";

/**
 * An input with its label above and its error below. It scrolls into view when an error appears.
 */
export function Field({ label, error, children }) {
  const viewRef = useRef(null);
  const revealView = useContext(RevealViewContext);
  useAnnouncement(error);

  useEffect(() => {
    if (error) revealView?.(viewRef.current);
  }, [error, revealView]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <IconText icon={CircleAlert} variant="caption" color={tones.red.text} role="alert">
          {error}
        </IconText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
