import { getDistanceM } from "../../../domain/geo.js";
import { AssetIcon } from "../../components/AssetIcon.jsx";
import { ListRow } from "../../components/ListRow.jsx";
import { Text } from "../../components/Text.jsx";
import { colors } from "../../components/theme.js";
import { useLocation } from "../../stores/hooks.js";
import { getAssetPath } from "../paths.js";
import { formatDistance } from "../shared/format.js";
import { ASSET_TYPE_LABELS } from "../shared/labels.js";
import { openPath } from "../shared/navigation.js";
import { getCheckStatus } from "./check-status.js";

/** An asset with its check status and live distance. By default it opens Asset detail. */
export function AssetRow({ asset, nowMs, ...rowProps }) {
  const distanceText = useLocation(({ fix }) => fix && formatDistance(getDistanceM(fix, asset)));
  const status = getCheckStatus(asset, nowMs);

  return (
    <ListRow
      label={[asset.code, asset.label, ASSET_TYPE_LABELS[asset.type], status.text, distanceText]
        .filter(Boolean)
        .join(", ")}
      leading={<AssetIcon asset={asset} isOverdue={status.isOverdue} />}
      title={
        <>
          {asset.code} <Text color={colors.secondaryText}>{asset.label}</Text>
        </>
      }
      subtitle={status.text}
      subtitleColor={status.isOverdue && colors.overdue}
      trailing={distanceText && <Text variant="caption">{distanceText}</Text>}
      onPress={() => openPath(getAssetPath(asset))}
      {...rowProps}
    />
  );
}
