import { Sheet } from "../../components/Sheet.jsx";
import { Text } from "../../components/Text.jsx";
import { TextField } from "../../components/TextField.jsx";
import { useWorkspace } from "../../stores/hooks.js";
import { joinProject } from "../../stores/project-actions.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useFeedback } from "../shared/use-feedback.js";
import { useForm } from "../shared/use-form.js";

/** Accepts an invite by its code. The project's card then shows the download. */
export function JoinSheet({ onClose }) {
  const workspace = useWorkspace();
  const { showSuccess } = useFeedback();
  const form = useForm({
    initialValues: { code: "" },
    messagesByCode: {
      not_found:
        "That code doesn't work. It may be mistyped, used, expired, or for another email address.",
    },
    async onSubmit(values) {
      await joinProject(workspace, values);
      showSuccess("You have joined the project");
      onClose();
    },
  });

  return (
    <Sheet
      title="Join with code"
      onClose={onClose}
      footer={<SubmitButton submission={form} label="Join project" />}
    >
      <TextField
        label="Invite code"
        placeholder="10 letters and numbers"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.getTextProps("code")}
      />
      <Text variant="caption">{`No code yet? Ask your manager to invite ${workspace.user.email}.`}</Text>
    </Sheet>
  );
}
