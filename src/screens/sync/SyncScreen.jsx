import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ImageIcon from "lucide-react-native/icons/image";
import MapPin from "lucide-react-native/icons/map-pin";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Users from "lucide-react-native/icons/users";

import { Banner } from "../../components/Banner.jsx";
import { ListRow } from "../../components/ListRow.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { Section } from "../../components/Section.jsx";
import { Text } from "../../components/Text.jsx";
import { colors } from "../../components/theme.js";
import { useNowMs, useSyncStatus, useWorkspace } from "../../stores/hooks.js";
import { retrySync } from "../../stores/sync-actions.js";
import { formatDateTime } from "../shared/format-time.js";
import { formatCount, formatNumber } from "../shared/format.js";
import { Screen } from "../shared/Screen.jsx";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useSubmit } from "../shared/use-submit.js";
import { getStatusText, STATUS_STYLES } from "./status-text.js";
import { WarningCard } from "./WarningCard.jsx";

const MAX_SHOWN_WARNINGS = 30;

const COUNT_ROWS = [
  { key: "assets", label: "Assets", icon: MapPin },
  { key: "events", label: "Events", icon: ClipboardCheck },
  { key: "photos", label: "Photos", icon: ImageIcon },
  { key: "changes", label: "Project and team changes", icon: Users },
];

function getHeadline(status, nowMs) {
  if (status.warnings.length === 0 || status.connection !== "online")
    return getStatusText(status, nowMs);
  return `${formatCount(status.warnings.length, "thing needs", "things need")} attention`;
}

/** Sync detail: the status, each warning, and what is waiting to upload. */
export function SyncScreen() {
  const workspace = useWorkspace();
  const status = useSyncStatus();
  const nowMs = useNowMs();
  const retry = useSubmit(() => retrySync(workspace));
  const { tone, icon, explanation } = STATUS_STYLES[status.kind];
  const hiddenCount = status.warnings.length - MAX_SHOWN_WARNINGS;

  return (
    <Screen
      title="Sync"
      hasSyncStatus={false}
      dock={<SubmitButton submission={retry} label="Retry now" icon={RefreshCw} />}
    >
      <Banner tone={tone} icon={icon} title={getHeadline(status, nowMs)} message={explanation} />
      <Text variant="caption">
        {status.lastSyncAt
          ? `Last synced ${formatDateTime(status.lastSyncAt, nowMs)}`
          : "Not synced yet"}
      </Text>

      {status.warnings.length > 0 && (
        <Section title="Warnings">
          {status.warnings.slice(0, MAX_SHOWN_WARNINGS).map((warning) => (
            <WarningCard key={warning.id} warning={warning} />
          ))}
          {hiddenCount > 0 && (
            <Text variant="caption">{`${formatNumber(hiddenCount)} more will show as you clear these.`}</Text>
          )}
        </Section>
      )}

      <Section title="Waiting to upload">
        <RowGroup>
          {COUNT_ROWS.map(({ key, label, icon: Icon }) => (
            <ListRow
              key={key}
              leading={<Icon size={20} color={colors.text} />}
              title={label}
              trailing={<Text variant="bodyStrong">{formatNumber(status.counts[key])}</Text>}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
