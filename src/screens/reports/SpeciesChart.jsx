import { View } from "react-native";

import { ProgressBar } from "../../components/ProgressBar.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { formatNumber } from "../shared/format.js";
import { ReportCard } from "./ReportCard.jsx";

/** One bar per species. `species` is `{ name, total }`, highest first. */
export function SpeciesChart({ species }) {
  return (
    <ReportCard title="Catches by species">
      {species.map(({ name, total }) => (
        <View key={name} accessible aria-label={`${name}: ${total}`} style={commonStyles.row}>
          <Text style={{ width: "40%" }}>{name}</Text>
          <View aria-hidden style={commonStyles.fill}>
            <ProgressBar ratio={total / species[0].total} />
          </View>
          <Text variant="bodyStrong" style={{ minWidth: 44, textAlign: "right" }}>
            {formatNumber(total)}
          </Text>
        </View>
      ))}
    </ReportCard>
  );
}
