import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";

import { Banner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";
import { Sheet } from "../../components/Sheet.jsx";
import { Text } from "../../components/Text.jsx";
import { useProject, useWorkspace } from "../../stores/hooks.js";
import { changeMemberRole, removeMember } from "../../stores/team-actions.js";
import { getEventPath } from "../paths.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { REFUSAL_MESSAGES } from "../shared/error-messages.js";
import { openPath } from "../shared/navigation.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useForm } from "../shared/use-form.js";
import { RoleField } from "./RoleField.jsx";

const INVITE_WARNING = "Pending invites are withdrawn too, because this admin knows their codes.";

/** Changes a member's role or removes the member. `lastEvent` is the member's latest record. */
export function MemberSheet({ member, lastEvent, onClose }) {
  const workspace = useWorkspace();
  const { memberships } = useProject();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useForm({
    initialValues: { role: member.role },
    onSubmit: ({ role }) => changeMemberRole(workspace, { ...member, role }).then(onClose),
  });
  const isChanged = form.values.role !== member.role;

  const isOnlyAdmin = memberships
    .listByKey("admin")
    .every((admin) => admin.removed || admin.id === member.id);

  if (isOnlyAdmin) {
    return (
      <Sheet title={member.displayName} onClose={onClose}>
        <Text>{REFUSAL_MESSAGES.last_admin_required}</Text>
      </Sheet>
    );
  }

  function openLastEvent() {
    onClose();
    openPath(getEventPath(lastEvent));
  }

  return (
    <Sheet
      title={member.displayName}
      onClose={onClose}
      footer={
        isChanged ? (
          <SubmitButton submission={form} label="Change role" />
        ) : (
          <Button
            label="Remove from project"
            variant="dangerOutline"
            onPress={() => setIsRemoving(true)}
          />
        )
      }
    >
      <Text variant="caption" selectable>
        {member.email}
      </Text>
      <RoleField {...form.getChoiceProps("role")} />
      {isChanged && member.role === "admin" && <Banner message={INVITE_WARNING} />}
      {lastEvent && (
        <Button
          label="Open their last record"
          icon={MapPin}
          variant="text"
          onPress={openLastEvent}
        />
      )}
      {isRemoving && (
        <ConfirmSheet
          title={`Remove ${member.displayName}?`}
          message="Their records and name stay. Work that they have not synced yet will be refused, so ask them to sync first."
          confirmLabel="Remove member"
          onConfirm={() => removeMember(workspace, member).then(onClose)}
          onClose={() => setIsRemoving(false)}
        >
          {member.role === "admin" && <Banner message={INVITE_WARNING} />}
        </ConfirmSheet>
      )}
    </Sheet>
  );
}
