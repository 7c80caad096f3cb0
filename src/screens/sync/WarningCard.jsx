import { useState } from "react";
import { View } from "react-native";

import { ErrorBanner } from "../../components/Banner.jsx";
import { Card } from "../../components/Card.jsx";
import { Chip } from "../../components/Chip.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { useWorkspace } from "../../stores/hooks.js";
import { listUnsentPhotos } from "../../sync/queue-entries.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { useSubmit } from "../shared/use-submit.js";
import { UnsentPhotos } from "./UnsentPhotos.jsx";
import { listWarningActions } from "./warning-actions.js";
import { describeWarning } from "./warning-text.js";

/** One sync warning: what it concerns, and what the user can do. */
export function WarningCard({ warning }) {
  const { title, message } = describeWarning(warning);
  const { entries = [], heldEntries = [] } = warning;
  const actions = listWarningActions(useWorkspace(), warning);
  const [actionToConfirm, setActionToConfirm] = useState(null);
  const submission = useSubmit((action) =>
    action.confirmation ? setActionToConfirm(action) : action.runAction(),
  );

  return (
    <Card>
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
      <UnsentPhotos photos={warning.photos ?? listUnsentPhotos([...entries, ...heldEntries])} />
      <View style={commonStyles.wrappingRow}>
        {actions.map((action) => (
          <Chip
            key={action.label}
            label={action.label}
            disabled={submission.isSubmitting}
            onPress={() => submission.submit(action)}
          />
        ))}
      </View>
      <ErrorBanner message={submission.errorMessage} />
      {actionToConfirm && (
        <ConfirmSheet
          title="Discard for good?"
          message={actionToConfirm.confirmation}
          confirmLabel="Discard for good"
          onConfirm={actionToConfirm.runAction}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </Card>
  );
}
