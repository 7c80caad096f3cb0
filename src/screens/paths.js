// Builders of the route paths in src/app/.

/** Returns the path of a project's Assets tab, or of `subpath` inside the project. */
export function getProjectPath(projectId, subpath) {
  return subpath ? `/projects/${projectId}/${subpath}` : `/projects/${projectId}`;
}

function getRecordPath(collection, { projectId, id }, subpath) {
  return getProjectPath(
    projectId,
    subpath ? `${collection}/${id}/${subpath}` : `${collection}/${id}`,
  );
}

/** Returns the path of Asset detail, or of `subpath` under it. */
export function getAssetPath(asset, subpath) {
  return getRecordPath("assets", asset, subpath);
}

/** Returns the path of Event detail, or of `subpath` under it. */
export function getEventPath(event, subpath) {
  return getRecordPath("events", event, subpath);
}

/** Returns the path of Assignment detail, or of `subpath` under it. */
export function getAssignmentPath(assignment, subpath) {
  return getRecordPath("assignments", assignment, subpath);
}

/** Returns the path that adds an asset at `point`, or at the current position without one. */
export function getNewAssetPath(projectId, point) {
  return getProjectPath(
    projectId,
    point ? `assets/new?lat=${point.lat}&lng=${point.lng}` : "assets/new",
  );
}

/** Returns the path of the screen of an assignment run. */
export function getRunPath({ projectId, assignmentId }) {
  return getAssignmentPath({ projectId, id: assignmentId }, "run");
}

/** Returns the path of the change log of an asset or an event. */
export function getChangeLogPath(record) {
  return getRecordPath("changes", record);
}
