import UserPlus from "lucide-react-native/icons/user-plus";
import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { ROLES } from "../../../domain/constants.js";
import { findLatestEventsByUser } from "../../../domain/event-queries.js";
import { Button } from "../../components/Button.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { Section } from "../../components/Section.jsx";
import { useNowMs, useProject, useWorkspace } from "../../stores/hooks.js";
import { getRecordSyncState } from "../../sync/queue-entries.js";
import { formatCount } from "../shared/format.js";
import { HistoryState } from "../shared/HistoryState.jsx";
import { Screen } from "../shared/Screen.jsx";
import { sortByName } from "../shared/sort-by-name.js";
import { withFocusedProject } from "../shared/with-focused-project.jsx";
import { InviteCard } from "./InviteCard.jsx";
import { InviteSheet } from "./InviteSheet.jsx";
import { MemberRow } from "./MemberRow.jsx";
import { MemberSheet } from "./MemberSheet.jsx";

function Team() {
  const project = useProject();
  const { events, memberships } = project;
  const nowMs = useNowMs();
  const entries = useStore(useWorkspace().queue, (state) => state.entries);
  const [isInviting, setIsInviting] = useState(false);
  const [openMember, setOpenMember] = useState(null);
  const lastEvents = useMemo(
    () =>
      findLatestEventsByUser(
        events,
        memberships.list().map((member) => member.id),
      ),
    [events, memberships],
  );

  // A removal is not in force until it syncs, so its row stays until then.
  function isListed(record) {
    return !record.removed || getRecordSyncState(entries, record.id) === "waiting";
  }

  const members = ROLES.flatMap((role) =>
    sortByName(memberships.listByKey(role).filter(isListed), "displayName"),
  );
  const invites = project.invites.list().filter(isListed).reverse();

  return (
    <Screen
      title={project.name}
      dock={<Button label="Invite" icon={UserPlus} onPress={() => setIsInviting(true)} />}
    >
      {invites.length > 0 && (
        <Section title="Invited">
          {invites.map((invite) => (
            <InviteCard key={invite.id} invite={invite} nowMs={nowMs} />
          ))}
        </Section>
      )}
      <Section title={formatCount(members.length, "member")}>
        <HistoryState>
          <RowGroup>
            {members.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                lastEvent={lastEvents.get(member.id)}
                nowMs={nowMs}
                onPress={() => setOpenMember(member)}
              />
            ))}
          </RowGroup>
        </HistoryState>
      </Section>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {openMember && (
        <MemberSheet
          member={openMember}
          lastEvent={lastEvents.get(openMember.id)}
          onClose={() => setOpenMember(null)}
        />
      )}
    </Screen>
  );
}

/** The members and pending invites of a project, for its admins. */
export const TeamScreen = withFocusedProject(Team);
