import { StyleSheet, View } from "react-native";

import { Text } from "../../components/Text.jsx";
import { colors, commonStyles, radius, spacing } from "../../components/theme.js";
import { CLUSTER_SIZE } from "./markers.js";

/** The drawing of a cluster: its asset count, and its overdue count on a red badge. */
export function ClusterShape({ count, overdueCount }) {
  return (
    <View style={styles.cluster}>
      <Text
        variant={count < 1000 ? "bodyStrong" : "small"}
        color={colors.inverseText}
        allowFontScaling={false}
      >
        {count}
      </Text>
      {overdueCount > 0 && (
        <View style={styles.badge}>
          <Text variant="small" color={colors.inverseText} allowFontScaling={false}>
            {overdueCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const circle = {
  ...commonStyles.centered,
  borderRadius: radius.round,
  borderWidth: 2,
  borderColor: colors.surface,
};

const styles = StyleSheet.create({
  cluster: {
    ...circle,
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    backgroundColor: colors.primary,
  },
  badge: {
    ...circle,
    position: "absolute",
    top: -10,
    right: -10,
    minWidth: 22,
    height: 22,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.overdue,
  },
});
