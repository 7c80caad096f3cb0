import { router, useNavigation } from "expo-router";
import { useEffect } from "react";

import { hasDraftContent } from "../../stores/draft-store.js";
import { useWorkspace } from "../../stores/hooks.js";

/** On the first screen, opens the form that was on screen when the app ended. */
export function useOpenDraftRestore() {
  const { drafts } = useWorkspace();
  const navigation = useNavigation();

  useEffect(() => {
    const openDraft = Object.values(drafts.getState().drafts).find(
      (draft) => draft.isOpen && hasDraftContent(draft),
    );
    // When a link opened the app, the first screen is not focused and the link takes precedence.
    if (!openDraft || !navigation.isFocused()) return;
    // The form marks its draft open again once it has rendered. One that crashes, or that the
    // user's role no longer allows, is therefore not opened in a loop.
    drafts.describeDraft(openDraft.key, { isOpen: false });
    router.push(openDraft.key, { withAnchor: true });
  }, [drafts, navigation]);
}
