import { DraftScreen } from "../drafts/DraftScreen.jsx";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { withPermission } from "../shared/with-permission.jsx";
import { withRecord } from "../shared/with-record.jsx";
import { AssetNotesFields } from "./AssetFields.jsx";
import { useAssetEditForm } from "./use-asset-edit-form.js";

function AssetNotes({ asset }) {
  const form = useAssetEditForm(asset, "notes");
  return (
    <DraftScreen
      form={form}
      title={`Notes • ${asset.code}`}
      dock={<SubmitButton submission={form} label="Save notes and photos" />}
    >
      <AssetNotesFields form={form} asset={asset} />
    </DraftScreen>
  );
}

/** Changes only the notes and photos of an asset. */
export const AssetNotesScreen = withPermission("asset.update", withRecord("asset", AssetNotes));
