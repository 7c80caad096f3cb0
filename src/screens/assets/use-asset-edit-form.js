import { updateAsset } from "../../stores/asset-actions.js";
import { hasDraftContent } from "../../stores/draft-store.js";
import { useWorkspace } from "../../stores/hooks.js";
import { useDraftForm } from "../drafts/use-draft-form.js";
import { getAssetPath } from "../paths.js";
import { returnToPath } from "../shared/navigation.js";
import { useFeedback } from "../shared/use-feedback.js";
import { toAssetFields, toFormValues } from "./asset-form-values.js";

/** The form at `subpath` of a saved asset. It saves only the fields that the user changed. */
export function useAssetEditForm(asset, subpath) {
  const workspace = useWorkspace();
  const { showSuccess } = useFeedback();

  return useDraftForm({
    path: getAssetPath(asset, subpath),
    getDefaults: () => toFormValues(asset),
    async onSave(values, draft) {
      if (!hasDraftContent(draft)) return;
      await updateAsset(workspace, {
        projectId: asset.projectId,
        id: asset.id,
        fields: toAssetFields(draft.values),
        draft,
      });
      showSuccess("Saved on this phone");
    },
    onSaved: () => returnToPath(getAssetPath(asset)),
  });
}
