import { router, useNavigation } from "expo-router";
import { useEffect } from "react";

import { getOpenRun, RUN_KEY } from "../../stores/assignment-run.js";
import { useWorkspace } from "../../stores/hooks.js";
import { getRunPath } from "../paths.js";

// A screen marks itself open again once it has rendered. One that crashes, or that the user's role
// no longer allows, is therefore not opened in a loop.
function takeOpenPath(workspace) {
  const { drafts, preferences } = workspace;
  const draft = drafts.listDrafts().find(({ isOpen }) => isOpen);
  if (draft) {
    drafts.describeDraft(draft.key, { isOpen: false });
    return draft.key;
  }

  const run = getOpenRun(workspace);
  if (!run) return null;
  preferences.setPreference(RUN_KEY, { ...run, isOpen: false });
  return getRunPath(run);
}

/** On the first screen, opens the form or the assignment run that was open when the app ended. */
export function useScreenRestore() {
  const workspace = useWorkspace();
  const navigation = useNavigation();

  useEffect(() => {
    // When a link opened the app, the first screen is not focused and the link takes precedence.
    const path = navigation.isFocused() && takeOpenPath(workspace);
    if (path) router.push(path, { withAnchor: true });
  }, [workspace, navigation]);
}
