import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "../../components/Text.jsx";
import { colors, commonStyles, radius } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.jsx";

export const TAB_BAR_HEIGHT = 62;

/** The bottom tabs. Each of `tabs` is `{ name, label, icon }`. */
export function TabBar({ tabs, selectedName, onSelect }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon: Icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? colors.primary : colors.secondaryText;
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, isSelected && styles.selectedIcon]}>
                <Icon size={22} color={color} />
              </View>
              <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...commonStyles.contentColumn, flexDirection: "row", height: TAB_BAR_HEIGHT },
  tab: { ...commonStyles.centered, flex: 1, gap: 2 },
  icon: {
    ...commonStyles.centered,
    width: 56,
    height: 30,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedIcon: { backgroundColor: colors.primaryTint },
});
