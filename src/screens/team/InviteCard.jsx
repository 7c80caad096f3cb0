import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { View } from "react-native";

import { formatInviteCode } from "../../../domain/invite-codes.js";
import { Card } from "../../components/Card.jsx";
import { Chip } from "../../components/Chip.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { useProject, useRecordSyncState, useWorkspace } from "../../stores/hooks.js";
import { withdrawInvite } from "../../stores/team-actions.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { formatDate, formatFullDate } from "../shared/format-time.js";
import { joinParts } from "../shared/format.js";
import { ROLE_LABELS } from "../shared/labels.js";
import { useFeedback } from "../shared/use-feedback.js";

function getInviteMessage(invite, project) {
  return `Join ${project.name} on TrapTally. Sign in or create an account as ${invite.email}, tap “Join with code” and enter ${formatInviteCode(invite.code)} before ${formatFullDate(invite.expiresAt)}.`;
}

function getStatusText({ invite, isSynced, isExpired, nowMs }) {
  if (invite.removed) return "withdrawal waiting to sync";
  if (!isSynced) return "waiting to sync. The code works after that.";
  return isExpired ? "code expired" : `code expires ${formatDate(invite.expiresAt, nowMs)}`;
}

/** A pending invite, with its code to share or withdraw. */
export function InviteCard({ invite, nowMs }) {
  const workspace = useWorkspace();
  const project = useProject();
  const { showError } = useFeedback();
  const isSynced = useRecordSyncState(invite.id) === "synced";
  const isExpired = Date.parse(invite.expiresAt) <= nowMs;
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  return (
    <Card>
      <View>
        <Text variant="bodyStrong">{invite.email}</Text>
        <Text variant="caption">
          {joinParts([
            ROLE_LABELS[invite.role],
            getStatusText({ invite, isSynced, isExpired, nowMs }),
          ])}
        </Text>
      </View>
      {!invite.removed && (
        <>
          <Text variant="figure" selectable style={isExpired && commonStyles.struckThrough}>
            {formatInviteCode(invite.code)}
          </Text>
          <View style={commonStyles.wrappingRow}>
            {!isExpired && (
              <Chip
                label="Share"
                icon={Share2}
                isSelected
                onPress={() =>
                  workspace.services.sharing
                    .shareText(getInviteMessage(invite, project))
                    .catch(showError)
                }
              />
            )}
            <Chip label="Withdraw" onPress={() => setIsWithdrawing(true)} />
          </View>
        </>
      )}
      {isWithdrawing && (
        <ConfirmSheet
          title="Withdraw this invite?"
          message={`The code for ${invite.email} will stop working.`}
          confirmLabel="Withdraw invite"
          onConfirm={() => withdrawInvite(workspace, invite)}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </Card>
  );
}
