import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius } from "./theme.js";

/** One row of a card of rows. Virtualized lists use it directly. */
export function RowGroupItem({ index, count, children }) {
  return (
    <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
      <View style={index > 0 && styles.divided}>{children}</View>
    </View>
  );
}

/** A card whose children are rows with dividers between them. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
});
