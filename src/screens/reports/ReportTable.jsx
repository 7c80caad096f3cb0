import { StyleSheet, View } from "react-native";

import { Text } from "../../components/Text.jsx";
import { ReportCard } from "./ReportCard.jsx";

function TableRow({ cells, variant, ...viewProps }) {
  return (
    <View accessible style={styles.row} {...viewProps}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={variant}
          maxFontSizeMultiplier={1.2}
          style={index === 0 ? styles.name : styles.figure}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** A card with a table whose first column is a name. It is left out when there are no rows. */
export function ReportTable({ title, columns, rows }) {
  if (rows.length === 0) return null;
  return (
    <ReportCard title={title}>
      <TableRow aria-hidden cells={columns} variant="small" />
      {rows.map((cells, rowIndex) => (
        <TableRow
          key={rowIndex}
          aria-label={cells.map((cell, index) => `${columns[index]} ${cell}`).join(", ")}
          cells={cells}
        />
      ))}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  name: { flex: 2 },
  figure: { flex: 1, textAlign: "right" },
});
