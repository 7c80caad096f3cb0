import { sortAssets } from "../../../domain/asset-queries.js";
import { getEffectiveTime } from "../../../domain/checks.js";
import { Avatar } from "../../components/Avatar.jsx";
import { Badge } from "../../components/Badge.jsx";
import { ListRow } from "../../components/ListRow.jsx";
import { tones } from "../../components/theme.js";
import { useProject, useRecordSyncState, useWorkspace } from "../../stores/hooks.js";
import { formatDate, formatTimeAgo } from "../shared/format-time.js";
import { formatCoordinates } from "../shared/format.js";
import { ROLE_LABELS } from "../shared/labels.js";

// About 1 km. Only assets this close are measured, so a large project is not sorted for each row.
const NEARBY_DEGREES = 0.01;

function describeLocation(assets, event) {
  const asset = assets.get(event.assetId);
  if (asset) return `At ${asset.code}`;

  const nearbyAssets = assets
    .list()
    .filter(
      ({ lat, lng }) => Math.abs(lat - event.lat) + Math.abs(lng - event.lng) < NEARBY_DEGREES,
    );
  const [nearestAsset] = sortAssets(nearbyAssets, "nearest", event);
  return nearestAsset ? `Near ${nearestAsset.code}` : `At ${formatCoordinates(event)}`;
}

function describeActivity({ project, member, lastEvent, nowMs }) {
  if (!lastEvent)
    return member.role === "viewer"
      ? `Joined ${formatDate(member.joinedAt, nowMs)}`
      : "No records yet";
  return `${describeLocation(project.assets, lastEvent)}, ${formatTimeAgo(getEffectiveTime(lastEvent), nowMs)}`;
}

/** A member's role, and where and when the member last recorded. */
export function MemberRow({ member, lastEvent, nowMs, onPress }) {
  const { user } = useWorkspace();
  const project = useProject();
  const isWaiting = useRecordSyncState(member.id) === "waiting";
  const waitingText = member.removed ? "Removal waiting to sync" : "Role change waiting to sync";
  const subtitle = isWaiting
    ? waitingText
    : describeActivity({ project, member, lastEvent, nowMs });

  return (
    <ListRow
      label={`${member.displayName}, ${ROLE_LABELS[member.role]}, ${subtitle}`}
      leading={<Avatar name={member.displayName} />}
      title={member.id === user.id ? `${member.displayName} (you)` : member.displayName}
      subtitle={subtitle}
      subtitleColor={isWaiting && tones.blue.text}
      trailing={<Badge label={ROLE_LABELS[member.role]} />}
      onPress={member.removed ? undefined : onPress}
    />
  );
}
