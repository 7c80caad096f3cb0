import { LIMITS } from "../../../domain/limits.js";
import { listAssetPhotos } from "../../../domain/photos.js";
import { ChipGroup } from "../../components/ChipGroup.jsx";
import { EqualColumns } from "../../components/EqualColumns.jsx";
import { TextField } from "../../components/TextField.jsx";
import { useProject } from "../../stores/hooks.js";
import { NotesPhotosEditor } from "../photos/NotesPhotosEditor.jsx";
import { ASSET_TYPE_LABELS, toOptions } from "../shared/labels.js";

/** The notes and photos of an asset form. `asset` is absent for a new asset. */
export function AssetNotesFields({ form, asset }) {
  const project = useProject();
  return (
    <NotesPhotosEditor
      form={form}
      placeholder="How to reach it, hazards, anything useful"
      savedPhotos={asset && listAssetPhotos(project, asset)}
      maxPhotoCount={LIMITS.photosPerAsset}
    />
  );
}

/** Every field of an asset form except the position. */
export function AssetFields({ form, asset }) {
  return (
    <>
      <ChipGroup
        label="Type"
        options={toOptions(ASSET_TYPE_LABELS)}
        {...form.getChoiceProps("type")}
      />
      <EqualColumns>
        <TextField
          label="Code"
          placeholder="Such as A-1"
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.getTextProps("code")}
        />
        <TextField
          label="Check every"
          unit="days"
          inputMode="numeric"
          selectTextOnFocus
          {...form.getTextProps("checkIntervalDays")}
        />
      </EqualColumns>
      <TextField
        label="Label"
        placeholder="A landmark to find it by"
        {...form.getTextProps("label")}
      />
      <AssetNotesFields form={form} asset={asset} />
    </>
  );
}
