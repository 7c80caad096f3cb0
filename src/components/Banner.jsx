import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text.jsx";
import { commonStyles, radius, sizes, spacing, tones } from "./theme.js";
import { Touchable } from "./Touchable.jsx";
import { useAnnouncement } from "./use-announcement.js";

/** A tinted notice. With `actionLabel` and `onAction`, the whole banner is the button. */
export function Banner({
  tone = "amber",
  icon: Icon = TriangleAlert,
  title,
  message,
  actionLabel,
  onAction,
}) {
  const { text: color, background: backgroundColor } = tones[tone];
  const style = [styles.banner, { backgroundColor }];
  const content = (
    <>
      <Icon size={title ? 26 : 22} color={color} />
      <View style={commonStyles.fill}>
        {Boolean(title) && (
          <Text variant="heading" color={color}>
            {title}
          </Text>
        )}
        <Text color={color} style={styles.message}>
          {actionLabel ? `${message} ` : message}
          {Boolean(actionLabel) && (
            <Text color={color} style={[styles.message, styles.action]}>
              {actionLabel}
            </Text>
          )}
        </Text>
      </View>
    </>
  );
  if (!actionLabel) {
    return (
      <View accessible role="alert" aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={`${message} ${actionLabel}`} onPress={onAction} style={style}>
      {content}
    </Touchable>
  );
}

/** Shows the message of a failed action, or nothing for null. */
export function ErrorBanner({ message }) {
  useAnnouncement(message);
  return message ? <Banner tone="red" message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    ...commonStyles.row,
    gap: 10,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radius.input,
  },
  message: { fontSize: 15, lineHeight: 20 },
  action: { textDecorationLine: "underline" },
});
