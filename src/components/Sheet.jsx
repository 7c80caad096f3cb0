import X from "lucide-react-native/icons/x";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isStraySecondTap } from "./double-tap.js";
import { RevealViewContext } from "./FormScrollView.jsx";
import { FullScreenModal } from "./FullScreenModal.jsx";
import { IconButton } from "./IconButton.jsx";
import { Text } from "./Text.jsx";
import { colors, commonStyles, radius, spacing } from "./theme.js";

/**
 * A bottom sheet, shown while it is mounted. Android's back button closes it. `footer` stays in
 * view above the keyboard while the children scroll.
 */
export function Sheet({ title, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <FullScreenModal onClose={onClose}>
      <Pressable
        aria-hidden
        accessible={false}
        onPress={(event) => {
          if (!isStraySecondTap(event, "scrim")) onClose();
        }}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          {
            paddingTop: insets.top + spacing.xl,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text variant="title" role="heading" numberOfLines={3} style={commonStyles.fill}>
              {title}
            </Text>
            <IconButton icon={X} label="Close sheet" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <RevealViewContext value={null}>{children}</RevealViewContext>
          </ScrollView>
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    ...commonStyles.contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  header: { ...commonStyles.row, padding: spacing.sm, paddingLeft: spacing.lg },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm },
});
