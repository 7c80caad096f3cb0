import { useState } from "react";
import { useStore } from "zustand";

import { useWorkspace } from "../../stores/hooks.js";
import { bindForm } from "../shared/use-form.js";
import { useSubmit } from "../shared/use-submit.js";

/**
 * State for a form whose text and photos persist as a draft. Pass the result to `DraftScreen`.
 *
 * @param {object} options
 * @param {string} options.path The route of the form, which is the key of its draft.
 * @param {(changedValues: object) => object} options.getDefaults Values of the untouched fields.
 * @param {(values: object, draft: object) => Promise<unknown>} options.onSave
 * @param {(result: unknown) => void} options.onSaved Leaves the form.
 */
export function useDraftForm({ path, getDefaults, onSave, onSaved }) {
  const { drafts } = useWorkspace();
  const storedDraft = useStore(drafts, (state) => state.drafts[path]);
  // A saved form is visible during its exit. It keeps its content and cannot be saved again.
  const [savedForm, setSavedForm] = useState(null);
  const draft = savedForm?.draft ?? storedDraft;
  const changedValues = draft?.values ?? {};
  const values = savedForm?.values ?? { ...getDefaults(changedValues), ...changedValues };

  const submission = useSubmit(async (leaveForm = onSaved) => {
    if (savedForm) return;
    const result = await drafts.submitDraft(path, async (finalDraft) => {
      const saveResult = await onSave({ ...values, ...finalDraft.values }, finalDraft);
      setSavedForm({ draft: finalDraft, values });
      return saveResult;
    });
    leaveForm(result);
  });

  function storeValues(newValues) {
    if (!savedForm) drafts.setValues(path, newValues);
  }

  return {
    ...bindForm({ values, submission, storeValues }),
    path,
    changedValues,
    photos: draft?.photos ?? [],
  };
}
