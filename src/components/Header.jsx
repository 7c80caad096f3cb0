import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton.jsx";
import { Text } from "./Text.jsx";
import { colors, spacing } from "./theme.js";

/** The title bar. It starts with a back button for `onBack`, or a close button for `onClose`. */
export function Header({ title, onBack, onClose, isDark = false, children }) {
  const insets = useSafeAreaInsets();
  const color = isDark ? colors.inverseText : colors.text;
  return (
    <View
      style={{
        paddingTop: insets.top,
        backgroundColor: isDark ? colors.viewerBackground : colors.surface,
      }}
    >
      <View style={styles.bar}>
        {onClose && <IconButton icon={X} label="Close" color={color} onPress={onClose} />}
        {onBack && !onClose && (
          <IconButton icon={ChevronLeft} label="Back" color={color} onPress={onBack} />
        )}
        <Text
          variant="title"
          role="heading"
          color={color}
          numberOfLines={1}
          style={[styles.title, !onBack && !onClose && styles.leadingTitle]}
        >
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, marginRight: spacing.xs },
  leadingTitle: { marginLeft: spacing.md },
});
