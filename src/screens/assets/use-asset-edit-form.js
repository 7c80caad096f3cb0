import { updateAsset } from "../../stores/asset-actions.js";
import { useWorkspace } from "../../stores/hooks.js";
import { useEditForm } from "../drafts/use-edit-form.js";
import { getAssetPath } from "../paths.js";
import { toAssetFields, toFormValues } from "./asset-form-values.js";

/** The form at `subpath` of a saved asset. */
export function useAssetEditForm(asset, subpath) {
  const workspace = useWorkspace();
  return useEditForm({
    detailPath: getAssetPath(asset),
    subpath,
    savedValues: toFormValues(asset),
    saveChanges: (values, draft) =>
      updateAsset(workspace, { ...asset, fields: toAssetFields(values), draft }),
  });
}
