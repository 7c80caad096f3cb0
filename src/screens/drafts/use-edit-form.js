import { hasDraftContent } from "../../stores/draft-store.js";
import { returnToPath } from "../shared/navigation.js";
import { useFeedback } from "../shared/use-feedback.js";
import { useDraftForm } from "./use-draft-form.js";

/**
 * A `useDraftForm` form that edits the record at `detailPath`. `saveChanges(changedValues, draft)`
 * receives only what the user changed, so a teammate's edit of another field is not overwritten.
 */
export function useEditForm({ detailPath, subpath, savedValues, saveChanges }) {
  const { showSuccess } = useFeedback();
  return useDraftForm({
    path: `${detailPath}/${subpath}`,
    getDefaults: () => savedValues,
    async onSave(values, draft) {
      if (!hasDraftContent(draft)) return;
      await saveChanges(draft.values, draft);
      showSuccess("Saved on this phone");
    },
    onSaved: () => returnToPath(detailPath),
  });
}
