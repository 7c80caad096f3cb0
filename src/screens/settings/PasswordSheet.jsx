import { PasswordField } from "../../components/PasswordField.jsx";
import { Text } from "../../components/Text.jsx";
import { changePassword } from "../../stores/account-actions.js";
import { useWorkspace } from "../../stores/hooks.js";
import { FormSheet } from "../shared/FormSheet.jsx";

/** Changes the account's password. */
export function PasswordSheet({ onClose }) {
  const workspace = useWorkspace();
  return (
    <FormSheet
      title="Change password"
      initialValues={{ currentPassword: "", newPassword: "" }}
      messagesByCode={{ invalid_credentials: "That isn't your current password." }}
      submitLabel="Save password"
      successMessage="Password changed"
      onSubmit={(passwords) => changePassword(workspace, passwords)}
      onClose={onClose}
    >
      {(form) => (
        <>
          {" "}
          <PasswordField
            label="Current password"
            autoComplete="current-password"
            {...form.getTextProps("currentPassword")}
          />
          <PasswordField
            label="New password"
            autoComplete="new-password"
            {...form.getTextProps("newPassword")}
          />
          <Text variant="caption">Your other devices will have to sign in again.</Text>
        </>
      )}
    </FormSheet>
  );
}
