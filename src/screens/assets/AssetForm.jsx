import { DraftScreen } from "../drafts/DraftScreen.jsx";
import { PositionStatus } from "../location/PositionStatus.jsx";
import { ASSET_TYPE_NOUNS } from "../shared/labels.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { AssetFields } from "./AssetFields.jsx";
import { useLocation } from "../../stores/hooks.js";

/** The screen that adds or edits an asset. `asset` is absent for a new asset. */
export function AssetForm({ form, asset, title }) {
  const fix = useLocation((state) => state.fix);
  return (
    <DraftScreen
      form={form}
      title={title}
      dock={<SubmitButton submission={form} label={`Save ${ASSET_TYPE_NOUNS[form.values.type]}`} />}
    >
      <PositionStatus
        position={form.values.position ?? fix}
        error={form.fieldErrors.lat}
        onUseFix={fix && asset && (() => form.setValues({ position: fix }))}
      />
      <AssetFields form={form} asset={asset} />
    </DraftScreen>
  );
}
