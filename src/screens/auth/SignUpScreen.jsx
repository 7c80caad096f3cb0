import CloudOff from "lucide-react-native/icons/cloud-off";

import { LIMITS } from "../../../domain/limits.js";
import { Banner } from "../../components/Banner.jsx";
import { EmailField } from "../../components/EmailField.jsx";
import { PasswordField } from "../../components/PasswordField.jsx";
import { Text } from "../../components/Text.jsx";
import { TextField } from "../../components/TextField.jsx";
import { useAppStores } from "../../stores/hooks.js";
import { Screen } from "../shared/Screen.jsx";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useForm } from "../shared/use-form.js";
import { useIsConnected } from "./use-is-connected.js";

/** Creates an account and signs it in. */
export function SignUpScreen() {
  const { session } = useAppStores();
  const isConnected = useIsConnected();
  const form = useForm({
    initialValues: { displayName: "", email: "", password: "" },
    onSubmit: session.signUp,
  });

  return (
    <Screen
      title="Create an account"
      hasSyncStatus={false}
      dock={<SubmitButton submission={form} label="Create account" />}
    >
      {!isConnected && (
        <Banner tone="grey" icon={CloudOff} message="Connect once to create your account" />
      )}
      <TextField
        label="Your name"
        placeholder="Shown on your records"
        autoComplete="name"
        autoCapitalize="words"
        {...form.getTextProps("displayName")}
      />
      <EmailField
        placeholder="you@example.org"
        autoComplete="email"
        {...form.getTextProps("email")}
      />
      <PasswordField
        label="Password"
        placeholder={`At least ${LIMITS.minPasswordLength} characters`}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.getTextProps("password")}
      />
      <Text variant="caption">
        Joining a team? Use the email address that your manager invited.
      </Text>
    </Screen>
  );
}
