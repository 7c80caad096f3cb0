import CircleDot from "lucide-react-native/icons/circle-dot";
import Flag from "lucide-react-native/icons/flag";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import PawPrint from "lucide-react-native/icons/paw-print";

import { IconCircle } from "./IconCircle.jsx";
import { assetTypeColors, colors } from "./theme.js";

export const ASSET_TYPE_ICONS = {
  trap: PawPrint,
  bait_station: FlaskConical,
  marker: Flag,
  other: CircleDot,
};

/** Returns the colour of an asset's icon and pin. */
export function getAssetColor({ type, status }, isOverdue) {
  if (isOverdue) return colors.overdue;
  return status === "retired" ? colors.inputBorder : assetTypeColors[type];
}

/** The round icon of an asset: its type's colour, or red when overdue. */
export function AssetIcon({ asset, isOverdue }) {
  return (
    <IconCircle
      icon={ASSET_TYPE_ICONS[asset.type]}
      color={colors.inverseText}
      backgroundColor={getAssetColor(asset, isOverdue)}
    />
  );
}
