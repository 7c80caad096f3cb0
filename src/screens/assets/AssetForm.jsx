import { DraftScreen } from "../drafts/DraftScreen.jsx";
import { PositionField } from "../location/PositionField.jsx";
import { ASSET_TYPE_NOUNS } from "../shared/labels.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { AssetFields } from "./AssetFields.jsx";

/** The screen that adds or edits an asset. `asset` is absent for a new asset. */
export function AssetForm({ form, asset, ...screenProps }) {
  const { type, code } = form.values;
  return (
    <DraftScreen
      form={form}
      dock={<SubmitButton submission={form} label={`Save ${ASSET_TYPE_NOUNS[type]}`} />}
      {...screenProps}
    >
      <PositionField form={form} assetId={asset?.id} pinType={type} pinLabel={code} />
      <AssetFields form={form} asset={asset} />
    </DraftScreen>
  );
}
