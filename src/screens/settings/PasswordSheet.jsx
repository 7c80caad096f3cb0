import { PasswordField } from "../../components/PasswordField.jsx";
import { Sheet } from "../../components/Sheet.jsx";
import { Text } from "../../components/Text.jsx";
import { changePassword } from "../../stores/account-actions.js";
import { useWorkspace } from "../../stores/hooks.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useFeedback } from "../shared/use-feedback.js";
import { useForm } from "../shared/use-form.js";

/** Changes the account's password. */
export function PasswordSheet({ onClose }) {
  const workspace = useWorkspace();
  const { showSuccess } = useFeedback();
  const form = useForm({
    initialValues: { currentPassword: "", newPassword: "" },
    messagesByCode: { invalid_credentials: "That isn't your current password." },
    async onSubmit(passwords) {
      await changePassword(workspace, passwords);
      showSuccess("Password changed");
      onClose();
    },
  });

  return (
    <Sheet
      title="Change password"
      onClose={onClose}
      footer={<SubmitButton submission={form} label="Save password" />}
    >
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
    </Sheet>
  );
}
