import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";

import { Text } from "../../components/Text.jsx";
import { commonStyles, spacing, tones } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.jsx";
import { useNowMs, useSyncStatus } from "../../stores/hooks.js";
import { openPath } from "../shared/navigation.js";
import { getStatusText, STATUS_STYLES } from "./status-text.js";

/** Connectivity and sync in one line. It opens Sync detail. */
export function SyncStatusBar() {
  const status = useSyncStatus();
  const text = getStatusText(status, useNowMs());
  const { tone, icon: Icon } = STATUS_STYLES[status.kind];
  const { text: color, background: backgroundColor } = tones[tone];

  return (
    <Touchable
      label={`Sync status: ${text}`}
      hitSlop={spacing.xs}
      onPress={() => openPath("/sync")}
      style={[styles.bar, { backgroundColor }]}
    >
      <Icon size={18} color={color} />
      <Text variant="label" color={color} numberOfLines={2} style={commonStyles.fill}>
        {text}
      </Text>
      <ChevronRight size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { ...commonStyles.row, minHeight: 40, paddingHorizontal: spacing.lg, paddingVertical: 1 },
});
