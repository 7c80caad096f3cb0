import moment from "moment";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "../../components/Text.jsx";
import { colors, spacing } from "../../components/theme.js";
import { ReportCard } from "./ReportCard.jsx";

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 2;
const LABEL_FORMATS = {
  day: "D MMM",
  week: "D MMM",
  month: "MMM YYYY",
  quarter: "MMM YYYY",
  year: "YYYY",
};

/** Catches over time, from the `periods` of a report. */
export function CatchChart({ unit, periods }) {
  const maxCount = Math.max(...periods.map((period) => period.catchCount));
  return (
    <ReportCard title={`Catches by ${unit}`}>
      <ScrollView horizontal contentContainerStyle={styles.chart}>
        {periods.map(({ startDate, catchCount }) => (
          <View key={startDate} accessible style={styles.column}>
            <Text variant="bodyStrong">{catchCount}</Text>
            <View
              style={[
                styles.bar,
                { height: Math.max(MIN_BAR_HEIGHT, (catchCount / maxCount) * MAX_BAR_HEIGHT) },
              ]}
            />
            <Text variant="small" isCentered>
              {moment(startDate).format(LABEL_FORMATS[unit]).replace(" ", "\n")}
            </Text>
          </View>
        ))}
      </ScrollView>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, alignItems: "flex-end", gap: spacing.sm },
  column: { flexGrow: 1, minWidth: 32, alignItems: "center", gap: 2 },
  bar: {
    alignSelf: "stretch",
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.primary,
  },
});
