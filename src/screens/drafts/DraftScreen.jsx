import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { Button } from "../../components/Button.jsx";
import { Sheet } from "../../components/Sheet.jsx";
import { Text } from "../../components/Text.jsx";
import { spacing, tones } from "../../components/theme.js";
import { hasDraftContent } from "../../stores/draft-store.js";
import { useWorkspace } from "../../stores/hooks.js";
import { goBack } from "../shared/navigation.js";
import { Screen } from "../shared/Screen.jsx";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useSubmit } from "../shared/use-submit.js";
import { ResumedDraftBanner } from "./ResumedDraftBanner.jsx";

function LeaveSheet({ onKeep, onDiscard, onClose }) {
  const keeping = useSubmit(onKeep);
  const discarding = useSubmit(onDiscard);
  return (
    <Sheet
      title="Keep this as a draft?"
      onClose={onClose}
      footer={
        <>
          <SubmitButton submission={keeping} label="Keep draft" />
          <SubmitButton submission={discarding} label="Discard" variant="dangerOutline" />
          <Button label="Carry on editing" variant="text" onPress={onClose} />
        </>
      }
    >
      <Text>
        A draft stays on this phone until you finish it. Discarding also deletes the photos you just
        added.
      </Text>
    </Sheet>
  );
}

/**
 * The Screen of a `useDraftForm` form. Leaving it with changes asks whether to keep them.
 *
 * @param {object} props
 * @param {object} [props.origin] The result of `useDraftOrigin`, for a form that records one.
 */
export function DraftScreen({ form, title, origin, children, ...screenProps }) {
  const { drafts } = useWorkspace();
  const navigation = useNavigation();
  const hasContent = useStore(drafts, (state) => hasDraftContent(state.drafts[form.path]));
  const hasWriteFailed = useStore(drafts, (state) => state.hasWriteFailed);
  const [leaveAction, setLeaveAction] = useState(null);

  useEffect(() => {
    if (hasContent) drafts.describeDraft(form.path, { isOpen: true, title });
  }, [drafts, form.path, hasContent, title]);

  usePreventRemove(hasContent, ({ data }) => {
    // A save removes the draft and navigates before this component has rendered again.
    if (!hasDraftContent(drafts.getDraft(form.path))) navigation.dispatch(data.action);
    else if (!form.isSubmitting) setLeaveAction(data.action);
  });

  function leaveScreen() {
    setLeaveAction(null);
    navigation.dispatch(leaveAction);
  }

  async function handleKeep() {
    await drafts.keepDraft(form.path);
    leaveScreen();
  }

  return (
    <Screen
      title={title}
      onClose={goBack}
      headerRight={
        hasContent && (
          <Text
            variant="caption"
            color={hasWriteFailed && tones.red.text}
            style={{ marginRight: spacing.sm }}
          >
            {hasWriteFailed ? "Draft not saved" : "Draft saved"}
          </Text>
        )
      }
      {...screenProps}
    >
      {origin && <ResumedDraftBanner origin={origin} />}
      {children}
      {leaveAction && (
        <LeaveSheet
          onKeep={handleKeep}
          onDiscard={() => drafts.discardDraft(form.path).then(leaveScreen)}
          onClose={() => setLeaveAction(null)}
        />
      )}
    </Screen>
  );
}
