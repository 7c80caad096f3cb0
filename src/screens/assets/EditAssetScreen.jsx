import { useLocationWatch } from "../location/use-location-watch.js";
import { withPermission } from "../shared/with-permission.jsx";
import { withRecord } from "../shared/with-record.jsx";
import { AssetForm } from "./AssetForm.jsx";
import { useAssetEditForm } from "./use-asset-edit-form.js";

function EditAsset({ asset }) {
  useLocationWatch();
  return (
    <AssetForm form={useAssetEditForm(asset, "edit")} asset={asset} title={`Edit ${asset.code}`} />
  );
}

/** Edits every field of an asset. It never moves the asset unless the user does. */
export const EditAssetScreen = withPermission("asset.update", withRecord("asset", EditAsset));
