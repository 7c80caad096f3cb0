import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { createContext, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Toast from "react-native-toast-message";

import { Text } from "./Text.jsx";
import { colors, commonStyles, radius, sizes, spacing, tones } from "./theme.js";
import { Touchable } from "./Touchable.jsx";

const SHORT_VISIBILITY_MS = 2500;
const LONG_VISIBILITY_MS = 6000;

/** `setToastOffset(height)`: the focused screen reports its bottom controls, which toasts avoid. */
export const ToastOffsetContext = createContext(null);

/** Shows a short notice. `action` is `{ label, onPress }`. */
export function showToast({ message, isError = false, action }) {
  Toast.show({
    type: "notice",
    props: { message, isError, action },
    visibilityTime: isError || action ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function Notice({ message, isError, action }) {
  const Icon = isError ? CircleAlert : CircleCheck;

  function handleAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View style={[styles.notice, isError && styles.error]}>
      <View style={styles.message}>
        <Icon size={20} color={colors.inverseText} />
        <Text variant="label" color={colors.inverseText} style={commonStyles.shrink}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable label={action.label} onPress={handleAction} style={styles.action}>
          <Text variant="bodyStrong" color={tones.amber.background}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = { notice: ({ isVisible, props }) => isVisible && <Notice {...props} /> };

/** Renders toasts over its children. */
export function ToastHost({ children }) {
  const [offset, setOffset] = useState(0);
  return (
    <ToastOffsetContext value={setOffset}>
      {children}
      <View style={[styles.host, { bottom: offset }]}>
        <Toast
          config={TOAST_CONFIG}
          type="notice"
          position="bottom"
          bottomOffset={spacing.md}
          swipeable={false}
        />
      </View>
    </ToastOffsetContext>
  );
}

const styles = StyleSheet.create({
  // The side margins leave the map's zoom buttons uncovered.
  host: { position: "absolute", top: 0, left: spacing.lg, right: 72, pointerEvents: "box-none" },
  notice: {
    ...commonStyles.raised,
    flexDirection: "row",
    alignSelf: "flex-start",
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    pointerEvents: "box-none",
  },
  error: { backgroundColor: tones.red.text },
  message: {
    ...commonStyles.row,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: "none",
  },
  action: { ...commonStyles.centered, minWidth: sizes.touchTarget, paddingRight: spacing.lg },
});
