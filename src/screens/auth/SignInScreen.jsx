import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";
import { EmailField } from "../../components/EmailField.jsx";
import { Logo } from "../../components/Logo.jsx";
import { PasswordField } from "../../components/PasswordField.jsx";
import { Text } from "../../components/Text.jsx";
import { colors, commonStyles, spacing } from "../../components/theme.js";
import { useAppStores, useSession } from "../../stores/hooks.js";
import { hasUnsentWork } from "../../sync/queue-entries.js";
import { openPath } from "../shared/navigation.js";
import { Screen, ScreenContent } from "../shared/Screen.jsx";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useForm } from "../shared/use-form.js";
import { formatUnsentCounts } from "../sync/status-text.js";
import { useIsConnected } from "./use-is-connected.js";

const TALL_WINDOW_HEIGHT = 700;

function Hero() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isTall = height >= TALL_WINDOW_HEIGHT;
  return (
    <View
      style={[
        styles.hero,
        { minHeight: isTall ? height * 0.38 : 0, paddingTop: insets.top + spacing.lg },
      ]}
    >
      {useIsFocused() && <StatusBar style="light" />}
      <Logo size={isTall ? 112 : 56} />
      <Text variant="display" role="heading" color={colors.inverseText}>
        TrapTally
      </Text>
      <Text color={colors.inverseText} isCentered>
        Field records that work without signal
      </Text>
    </View>
  );
}

/** The first screen of a phone with no session. */
export function SignInScreen() {
  const { session } = useAppStores();
  const lastSignOut = useSession((state) => state.lastSignOut);
  const isConnected = useIsConnected();
  const passwordRef = useRef(null);
  const form = useForm({
    initialValues: { email: lastSignOut?.email ?? "", password: "" },
    onSubmit: session.signIn,
  });

  return (
    <Screen
      hasSyncStatus={false}
      contentStyle={null}
      dock={
        <>
          <SubmitButton submission={form} label="Sign in" />
          <Button
            label="New here? Create an account"
            variant="text"
            onPress={() => openPath("/sign-up")}
          />
        </>
      }
    >
      <Hero />
      <ScreenContent>
        {!isConnected && <Banner tone="grey" icon={CloudOff} message="Connect once to sign in" />}
        <EmailField
          placeholder="you@example.org"
          autoComplete="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
          {...form.getTextProps("email")}
        />
        <PasswordField
          ref={passwordRef}
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          {...form.getTextProps("password")}
        />
        {lastSignOut && hasUnsentWork(lastSignOut.counts) && (
          <Banner
            tone="blue"
            icon={CloudUpload}
            message={`Waiting on this phone: ${formatUnsentCounts(lastSignOut.counts)}. Sign in as ${lastSignOut.email} to upload.`}
          />
        )}
        {form.errorMessage && (
          <Text variant="caption">
            Forgot your password? Ask whoever runs your TrapTally server to reset it.
          </Text>
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    ...commonStyles.centered,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.primary,
  },
});
