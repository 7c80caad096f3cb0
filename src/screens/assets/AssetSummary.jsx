import Camera from "lucide-react-native/icons/camera";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";

import { listAssetPhotos } from "../../../domain/photos.js";
import { hasGpsFix } from "../../../domain/position.js";
import { AssetIcon } from "../../components/AssetIcon.jsx";
import { BadgeRow } from "../../components/Badge.jsx";
import { Card } from "../../components/Card.jsx";
import { CollapsibleText } from "../../components/CollapsibleText.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { usePermission, useProject } from "../../stores/hooks.js";
import { AssetDirection } from "../location/AssetDirection.jsx";
import { getAssetPath } from "../paths.js";
import { PhotoGrid } from "../photos/PhotoGrid.jsx";
import { PhotoActionTile } from "../photos/PhotoTile.jsx";
import { formatAccuracy, formatCoordinates, formatCount, joinParts } from "../shared/format.js";
import { ASSET_TYPE_LABELS } from "../shared/labels.js";
import { openPath } from "../shared/navigation.js";
import { getCheckStatus } from "./check-status.js";

const PHOTO_SIZE = 68;

/** The card of an asset: its status, where it is, and its notes and photos. */
export function AssetSummary({ asset, nowMs }) {
  const project = useProject();
  const canEdit = usePermission("asset.update");
  const status = getCheckStatus(asset, nowMs);

  function openEditor() {
    openPath(getAssetPath(asset, "notes"));
  }

  return (
    <Card>
      <BadgeRow label={status.text} tone={status.tone}>
        <AssetIcon asset={asset} isOverdue={status.isOverdue} />
        <View style={commonStyles.shrink}>
          <Text variant="heading">{asset.label || asset.code}</Text>
          <Text variant="caption">
            {joinParts([
              ASSET_TYPE_LABELS[asset.type],
              `every ${formatCount(asset.checkIntervalDays, "day")}`,
            ])}
          </Text>
        </View>
      </BadgeRow>
      <View>
        <AssetDirection asset={asset} />
        <Text variant="caption" selectable>
          {joinParts([
            formatCoordinates(asset),
            `placed ${hasGpsFix(asset) ? formatAccuracy(asset.accuracyM) : "by hand"}`,
          ])}
        </Text>
      </View>
      <CollapsibleText text={asset.notes} />
      <PhotoGrid photos={listAssetPhotos(project, asset)} size={PHOTO_SIZE}>
        {canEdit && (
          <>
            <PhotoActionTile
              size={PHOTO_SIZE}
              icon={Camera}
              caption="Add"
              label="Add a photo"
              onPress={openEditor}
            />
            <PhotoActionTile
              size={PHOTO_SIZE}
              icon={Pencil}
              caption="Notes"
              label="Edit notes"
              onPress={openEditor}
            />
          </>
        )}
      </PhotoGrid>
    </Card>
  );
}
