import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text.jsx";
import { colors, commonStyles, sizes, spacing } from "./theme.js";
import { Touchable } from "./Touchable.jsx";

/** A row with a title and subtitle. With `onPress` it is a button, by default with a chevron. */
export function ListRow({
  leading,
  title,
  subtitle,
  subtitleColor,
  trailing,
  onPress,
  ...touchableProps
}) {
  const content = (
    <>
      {leading}
      <View style={commonStyles.fill}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <ChevronRight size={20} color={colors.secondaryText} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...commonStyles.row,
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
});
