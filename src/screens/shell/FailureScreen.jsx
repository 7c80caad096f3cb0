import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "../../components/Button.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { colors, commonStyles } from "../../components/theme.js";
import { FormatVersionError } from "../../storage/format-version.js";
import { useAppStores, useServices, useSession } from "../../stores/hooks.js";

function FailureScreen({ title, message, actionLabel, onAction }) {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon={TriangleAlert} title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} style={commonStyles.contentColumn} />
      </EmptyState>
    </ScrollView>
  );
}

/** The router's error boundary. The queue is in storage, so a restart loses nothing. */
export function CrashScreen() {
  const { system } = useServices();
  return (
    <FailureScreen
      title="Something went wrong"
      message="Everything you saved is still on this phone, and will sync after a restart."
      actionLabel="Restart TrapTally"
      onAction={system.restartApp}
    />
  );
}

/** Shown when the stored data cannot be opened. */
export function LoadFailureScreen() {
  const { session } = useAppStores();
  const isNewerFormat = useSession((state) => state.loadError instanceof FormatVersionError);
  return (
    <FailureScreen
      title="Couldn't open your records"
      message={
        isNewerFormat
          ? "They were saved by a newer TrapTally. Update the app to open them."
          : "Nothing has been deleted. Free up some storage, then try again. Don't uninstall TrapTally, because that removes unsynced records."
      }
      actionLabel="Try again"
      onAction={session.restoreSession}
    />
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center" },
});
