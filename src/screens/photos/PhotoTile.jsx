import { Image } from "expo-image";
import X from "lucide-react-native/icons/x";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { IconCircle } from "../../components/IconCircle.jsx";
import { Text } from "../../components/Text.jsx";
import { colors, commonStyles, radius, spacing, tones } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.jsx";

const ACTION_TONE = { text: colors.primary, background: colors.primaryTint };

/** A square that shows an image, a spinner, or an icon with a caption. */
export function PhotoTile({
  size,
  uri,
  isLoading,
  icon: Icon,
  caption,
  tone = tones.grey,
  label,
  removeLabel,
  onRemove,
  onPress,
  disabled,
  children,
}) {
  return (
    <View>
      <Touchable
        label={label}
        disabled={disabled}
        onPress={onPress}
        style={[styles.tile, { width: size, height: size, backgroundColor: tone.background }]}
      >
        {uri && (
          <Image
            source={{ uri }}
            recyclingKey={uri}
            cachePolicy="memory"
            contentFit="cover"
            style={styles.image}
          />
        )}
        {!uri &&
          (isLoading ? (
            <ActivityIndicator color={tone.text} />
          ) : (
            <Icon size={caption && size < 64 ? 16 : 22} color={tone.text} />
          ))}
        {!uri && !isLoading && (
          <Text variant="small" color={tone.text} isCentered maxFontSizeMultiplier={1.1}>
            {caption}
          </Text>
        )}
        {children && <View style={styles.badge}>{children}</View>}
      </Touchable>
      {onRemove && (
        <Touchable
          label={removeLabel}
          hitSlop={spacing.sm}
          onPress={onRemove}
          style={styles.remove}
        >
          <IconCircle size={24} backgroundColor={colors.text}>
            <X size={16} color={colors.inverseText} />
          </IconCircle>
        </Touchable>
      )}
    </View>
  );
}

/** A button in the shape of a photo. */
export function PhotoActionTile(props) {
  return <PhotoTile tone={ACTION_TONE} label={props.caption} {...props} />;
}

const styles = StyleSheet.create({
  tile: { ...commonStyles.centered, gap: 2, overflow: "hidden", borderRadius: radius.input },
  image: { width: "100%", height: "100%" },
  badge: { position: "absolute", right: spacing.xs, bottom: spacing.xs },
  remove: { position: "absolute", top: 0, right: 0, padding: spacing.xs },
});
