import { shareOwnEvents } from "../../stores/project-actions.js";
import { shareQueueExport } from "../../stores/queue-export.js";
import { discardEntries, retryEntries, retrySync } from "../../stores/sync-actions.js";
import { discardQueuedPhotos } from "../../sync/queue-cleanup.js";
import { getProjectPath } from "../paths.js";
import { ASSET_TYPE_NOUNS } from "../shared/labels.js";
import { openPath } from "../shared/navigation.js";

const LINKED_ENTITIES = ["asset", "event", "assignment"];

function listEntryActions(workspace, { entries, heldEntries }) {
  return [
    {
      label: "Export CSV",
      runAction: () => shareQueueExport(workspace, [...entries, ...heldEntries]),
    },
    { label: "Retry", runAction: () => retryEntries(workspace, entries) },
    {
      label: "Discard",
      confirmation:
        "This unsent work and its photos will be deleted from this phone for good. Export it first if you may need it.",
      runAction: () => discardEntries(workspace, entries),
    },
  ];
}

function listPhotoActions(workspace, { photos }) {
  const actions = [{ label: "Retry", runAction: () => retrySync(workspace) }];
  if (photos.every((photo) => photo.uploadState === "failed")) {
    actions.push({
      label: "Discard",
      confirmation: "These photos will never reach your team. Their records are kept.",
      runAction: () => discardQueuedPhotos(workspace, photos),
    });
  }
  return actions;
}

function listNoticeActions(workspace, { id, projectId, entity, recordId }) {
  const actions = [{ label: "Dismiss", runAction: () => workspace.syncStore.dismissNotice(id) }];
  const project = workspace.projectStore.getProject(projectId);
  if (project && LINKED_ENTITIES.includes(entity)) {
    const noun = ASSET_TYPE_NOUNS[project.assets.get(recordId)?.type] ?? entity;
    actions.unshift({
      label: `Open ${noun}`,
      runAction: () => openPath(getProjectPath(projectId, `${entity}s/${recordId}`)),
    });
  }
  return actions;
}

function listRemovalActions(workspace, notice) {
  return [
    { label: "Export my records", runAction: () => shareOwnEvents(workspace, notice.projectId) },
    ...listNoticeActions(workspace, notice),
  ];
}

function listSettingsActions({ services }) {
  return [{ label: "Open settings", runAction: services.system.openSettings }];
}

const ACTION_LISTERS = {
  permission_revoked: listEntryActions,
  write_refused: listEntryActions,
  photos_failed: listPhotoActions,
  access_removed: listRemovalActions,
  duplicate_code: listNoticeActions,
  stale_write: listNoticeActions,
  wrong_clock: listSettingsActions,
  storage_failed: listSettingsActions,
};

/** Returns the user's next steps for a warning, as `{ label, runAction, confirmation }`. */
export function listWarningActions(workspace, warning) {
  return ACTION_LISTERS[warning.code]?.(workspace, warning) ?? [];
}
