import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import { createAsset } from "../../stores/asset-actions.js";
import { useProject, useWorkspace } from "../../stores/hooks.js";
import { useDraftForm } from "../drafts/use-draft-form.js";
import { useDraftOrigin } from "../drafts/use-draft-origin.js";
import { useLocationWatch } from "../location/use-location-watch.js";
import { getAssetPath, getNewAssetPath } from "../paths.js";
import { useFeedback } from "../shared/use-feedback.js";
import { withPermission } from "../shared/with-permission.jsx";
import { createNewAssetDefaults, toAssetFields } from "./asset-form-values.js";
import { AssetForm } from "./AssetForm.jsx";

function parsePoint({ lat, lng }) {
  const point = { lat: Number(lat), lng: Number(lng), accuracyM: null };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}

function NewAsset() {
  const workspace = useWorkspace();
  const { id: projectId, assets } = useProject();
  const { showSuccess } = useFeedback();
  const pressedPoint = parsePoint(useLocalSearchParams());
  const path = getNewAssetPath(projectId, pressedPoint);
  const getFix = useLocationWatch();
  const origin = useDraftOrigin(path);
  const getTypeDefaults = useMemo(
    () => createNewAssetDefaults(assets, workspace.user.id),
    [assets, workspace],
  );

  const form = useDraftForm({
    path,
    // A null position follows the GPS fix until the save.
    getDefaults: (changedValues) => ({
      ...getTypeDefaults(changedValues),
      position: pressedPoint ?? origin.resumedOrigin?.fix ?? null,
    }),
    onSave: (values, draft) =>
      createAsset(workspace, {
        projectId,
        fields: toAssetFields({ ...values, position: values.position ?? getFix() }),
        draft,
      }),
    onSaved(id) {
      showSuccess("Saved on this phone");
      router.replace(getAssetPath({ projectId, id }));
    },
  });

  return <AssetForm form={form} origin={origin} title="New asset" />;
}

/** Adds an asset at the current position, or at the `lat` and `lng` of the route. */
export const NewAssetScreen = withPermission("asset.create", NewAsset);
