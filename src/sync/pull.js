import { ApiError, ignoreApiError } from "./api-error.js";
import { isUnsent } from "./queue-entries.js";

async function fetchPage(api, projectId, since) {
  const { projects } = await api.pullPage({ projectId, since });
  if (projects.length === 0) {
    throw new ApiError({
      code: "not_found",
      message: `Access to project ${projectId} ended during its download`,
    });
  }
  return projects[0];
}

async function pullProject({ api, projectStore }, projectId) {
  let nextPage = fetchPage(api, projectId, projectStore.getCursor(projectId));
  while (nextPage) {
    const page = await nextPage;
    // The next page downloads while this one is stored. Its rejection is awaited above, unless
    // storing fails first.
    nextPage = page.hasMore ? fetchPage(api, projectId, page.nextCursor) : null;
    nextPage?.catch(ignoreApiError);
    await projectStore.storePage(page);
  }
}

async function recordRemovedAccess({ projectStore, queue, syncStore }, { projects, serverTime }) {
  const listedIds = new Set(projects.map((project) => project.id));
  const unsentIds = new Set(
    queue
      .getEntries()
      .filter(
        (entry) =>
          entry.write.entity === "project" && entry.write.op === "create" && isUnsent(entry),
      )
      .map((entry) => entry.projectId),
  );

  for (const { id, name, role } of Object.values(projectStore.getState().projects)) {
    if (role === null || listedIds.has(id) || unsentIds.has(id)) continue;
    await syncStore.addNotice({
      id,
      code: "access_removed",
      projectId: id,
      projectName: name,
      at: serverTime,
    });
    await projectStore.removeAccess(id, syncStore.getState().lastSyncAt);
  }
}

/**
 * Pulls every project whose revision is ahead of its cursor.
 *
 * @returns {Promise<{ serverTime: string, hasRoleChanged: boolean }>}
 */
export async function pullProjects(context) {
  const { api, projectStore, syncStore, services } = context;
  const listing = await api.listProjects();
  syncStore.setState({ clockOffsetMs: services.clock.getNowMs() - Date.parse(listing.serverTime) });

  const knownProjects = projectStore.getState().projects;
  const hasRoleChanged = listing.projects.some(({ id, role }) => knownProjects[id]?.role !== role);
  for (const project of listing.projects) {
    await projectStore.storeListing(project);
    await syncStore.dismissNotice(project.id);
  }
  await recordRemovedAccess(context, listing);

  for (const project of listing.projects) {
    if (project.revision > projectStore.getCursor(project.id))
      await pullProject(context, project.id);
  }
  return { serverTime: listing.serverTime, hasRoleChanged };
}
