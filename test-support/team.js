import { addMember } from "../dev/fake-api/add-member.js";
import { startFakeApi } from "../dev/fake-api/index.js";
import { toLocalDate } from "../domain/dates.js";
import { createAsset, updateAsset } from "../src/stores/asset-actions.js";
import { createAssignment } from "../src/stores/assignment-actions.js";
import { createEvent } from "../src/stores/event-actions.js";
import { createProject } from "../src/stores/project-actions.js";
import { removeMember } from "../src/stores/team-actions.js";
import { startDevice } from "./device.js";
import { DEFAULT_POSITION } from "./fakes/gps.js";

const DEFAULT_NAMES = { admin: "Second manager", editor: "Field worker A", viewer: "Client" };

async function saveWithPhotos({ drafts }, photoCount, saveDraft) {
  if (photoCount === 0) return saveDraft();
  for (let index = 0; index < photoCount; index += 1)
    await drafts.addPhotos("/form", { source: "camera", limit: 1 });
  return drafts.submitDraft("/form", saveDraft);
}

/** Adds shortcuts for recording in one project to a device. Each resolves to the saved record. */
function addProjectActions(device, projectId) {
  Object.defineProperty(device, "project", { get: () => device.getProject(projectId) });

  return Object.assign(device, {
    async addAsset({ photoCount = 0, ...overrides } = {}) {
      const fields = { type: "trap", code: "RR-1", ...DEFAULT_POSITION, ...overrides };
      const id = await saveWithPhotos(device.workspace, photoCount, (draft) =>
        createAsset(device.workspace, { projectId, fields, draft }),
      );
      return device.project.assets.get(id);
    },

    async editAsset({ id }, fields) {
      await updateAsset(device.workspace, { projectId, id, fields });
      return device.project.assets.get(id);
    },

    async logEvent(asset, { photoCount = 0, fix, ...overrides } = {}) {
      const fields = { assetId: asset?.id, kind: "check", ...DEFAULT_POSITION, ...overrides };
      const id = await saveWithPhotos(device.workspace, photoCount, (draft) =>
        createEvent(device.workspace, { projectId, fields, fix, draft }),
      );
      return device.project.events.get(id);
    },
  });
}

/**
 * Creates the synced project "Rimu Ridge" with its admin's device.
 *
 * @param {object} [options]
 * @param {object} [options.backend] Defaults to a new fake API. It closes with the team.
 */
export async function createTeam({ backend: givenBackend, platform } = {}) {
  const backend = givenBackend ?? (await startFakeApi());
  const devices = [];

  async function addDevice() {
    devices.push(await startDevice({ apiUrl: backend.url, platform }));
    return devices.at(-1);
  }

  const admin = await addDevice();
  await admin.signUp("Manager");
  const projectId = await createProject(admin.workspace, { name: "Rimu Ridge" });
  await admin.syncNow();

  const team = {
    backend,
    faults: backend.faults,
    projectId,
    admin: addProjectActions(admin, projectId),

    /** Resolves to a device on which nobody is signed in. */
    addDevice: async () => addProjectActions(await addDevice(), projectId),

    /** Resolves to the synced device of a new member. */
    async addMember(role, displayName = DEFAULT_NAMES[role]) {
      const device = await team.addDevice();
      await device.signUp(displayName);
      await team.grantRole(device, role);
      await Promise.all([device.syncNow(), admin.syncNow()]);
      return device;
    },

    grantRole: (device, role) =>
      addMember({
        repositories: backend.repositories,
        projectId,
        user: device.workspace.user,
        role,
      }),

    /** Assigns new traps RR-1 to RR-`assetCount` to a member, and syncs both devices. */
    async assignTraps(device, assetCount) {
      const assets = [];
      for (let number = 1; number <= assetCount; number += 1)
        assets.push(await admin.addAsset({ code: `RR-${number}` }));
      const fields = {
        title: "Ridge line",
        assetIds: assets.map(({ id }) => id),
        assigneeId: device.workspace.user.id,
        dueDate: toLocalDate(Date.now()),
      };
      await createAssignment(admin.workspace, { projectId, fields });
      await admin.syncNow();
      await device.syncNow();
      return assets;
    },

    async removeMember(device) {
      await removeMember(admin.workspace, { projectId, id: device.workspace.user.id });
      await admin.syncNow();
    },

    async close() {
      for (const device of devices) device.killApp();
      await backend.close();
    },
  };
  return team;
}

/** `createTeam` for node:test, closed after the test `t`. */
export async function startTeam(t, options) {
  const team = await createTeam(options);
  t.after(team.close);
  return team;
}
