import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { colors, commonStyles, spacing } from "./theme.js";

/**
 * Holds a screen's main actions at the bottom, above the safe area and the keyboard.
 *
 * @param {object} props
 * @param {number} props.bottomInset Safe area below the buttons. The keyboard covers it.
 * @param {number} props.tabBarHeight Height of the tab bar below the dock. The keyboard covers it.
 * @param {(height: number) => void} props.onHeightChange
 */
export function Dock({ bottomInset, tabBarHeight, onHeightChange, children }) {
  return (
    <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
      <View
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        style={[styles.dock, { paddingBottom: bottomInset }]}
      >
        <View style={styles.content}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: {
    ...commonStyles.contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
