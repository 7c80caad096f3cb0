import { EmailField } from "../../components/EmailField.jsx";
import { useProject, useWorkspace } from "../../stores/hooks.js";
import { createInvite } from "../../stores/team-actions.js";
import { FormSheet } from "../shared/FormSheet.jsx";
import { RoleField } from "./RoleField.jsx";

/** Creates an invite for an email address and a role. */
export function InviteSheet({ onClose }) {
  const workspace = useWorkspace();
  const project = useProject();
  return (
    <FormSheet
      title="Invite someone"
      initialValues={{ email: "", role: "editor" }}
      submitLabel="Create invite code"
      successMessage="Now share the code with them"
      onSubmit={(values) => createInvite(workspace, { ...values, projectId: project.id })}
      onClose={onClose}
    >
      {(form) => (
        <>
          {" "}
          <EmailField
            placeholder="The address they sign in with"
            autoComplete="off"
            {...form.getTextProps("email")}
          />
          <RoleField {...form.getChoiceProps("role")} />
        </>
      )}
    </FormSheet>
  );
}
