import { Text } from "../../components/Text.jsx";
import { TextField } from "../../components/TextField.jsx";
import { useWorkspace } from "../../stores/hooks.js";
import { joinProject } from "../../stores/project-actions.js";
import { FormSheet } from "../shared/FormSheet.jsx";

/** Accepts an invite by its code. The project's card then shows the download. */
export function JoinSheet({ onClose }) {
  const workspace = useWorkspace();
  return (
    <FormSheet
      title="Join with code"
      initialValues={{ code: "" }}
      messagesByCode={{
        not_found:
          "That code doesn't work. It may be mistyped, used, expired, or for another email address.",
      }}
      submitLabel="Join project"
      successMessage="You have joined the project"
      onSubmit={(values) => joinProject(workspace, values)}
      onClose={onClose}
    >
      {(form) => (
        <>
          {" "}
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
        </>
      )}
    </FormSheet>
  );
}
