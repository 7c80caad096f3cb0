import { EmailField } from "../../components/EmailField.jsx";
import { Sheet } from "../../components/Sheet.jsx";
import { useProject, useWorkspace } from "../../stores/hooks.js";
import { createInvite } from "../../stores/team-actions.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useFeedback } from "../shared/use-feedback.js";
import { useForm } from "../shared/use-form.js";
import { RoleField } from "./RoleField.jsx";

/** Creates an invite for an email address and a role. */
export function InviteSheet({ onClose }) {
  const workspace = useWorkspace();
  const project = useProject();
  const { showSuccess } = useFeedback();
  const form = useForm({
    initialValues: { email: "", role: "editor" },
    async onSubmit(values) {
      await createInvite(workspace, { ...values, projectId: project.id });
      showSuccess("Now share the code with them");
      onClose();
    },
  });

  return (
    <Sheet
      title="Invite someone"
      onClose={onClose}
      footer={<SubmitButton submission={form} label="Create invite code" />}
    >
      <EmailField
        placeholder="The address they sign in with"
        autoComplete="off"
        {...form.getTextProps("email")}
      />
      <RoleField {...form.getChoiceProps("role")} />
    </Sheet>
  );
}
