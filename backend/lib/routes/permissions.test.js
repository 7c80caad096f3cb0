import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  createApiClient,
  signIn,
  signUp,
  TEST_PASSWORD,
} from "../../../test-support/api/client.js";
import { startContractSuite, summarizeResults } from "../../../test-support/api/contract.js";
import { createProject } from "../../../test-support/api/project.js";

const registeredRoutes = new Set();
const testContract = await startContractSuite({
  async registerPlugins(app) {
    app.addHook("onRoute", ({ method, url }) => {
      if (method !== "HEAD") registeredRoutes.add(`${method} ${url}`);
    });
  },
});

const ADMINS = ["admin"];
const EDITORS = [...ADMINS, "editor"];
const MEMBERS = [...EDITORS, "viewer"];
const ACCOUNTS = [...MEMBERS, "non-member"];
const SESSION_ERRORS = {
  anonymous: "invalid_session",
  "revoked device": "device_revoked",
  "unregistered device": "device_required",
};
const CALLERS = [...ACCOUNTS, ...Object.keys(SESSION_ERRORS)];

async function createCaller(server, project, caller) {
  if (caller === "anonymous") return createApiClient(server);
  if (caller === "non-member") return signUp(server);
  if (MEMBERS.includes(caller)) return project.addClient(caller);

  const hasDevice = caller === "revoked device";
  const client = await signIn(server, { email: project.admin.user.email, hasDevice });
  if (hasDevice) await project.admin.sendRequest(`DELETE /devices/${client.deviceId}`);
  return client;
}

function getOutcome({ status, body }) {
  if (body.results?.length > 0) return summarizeResults(body.results)[0];
  return status < 300 ? "ok" : body.code;
}

/** Sends one request as each kind of caller, each to a new project, and compares the outcomes. */
async function assertOutcomes({ server, allowed, success = "ok", refusal, sendRequest }) {
  const actual = {};
  const expected = {};
  for (const caller of CALLERS) {
    const project = await createProject(server);
    const records = { ...(await project.addRecords()), member: await project.addClient("editor") };
    const client = await createCaller(server, project, caller);
    actual[caller] = getOutcome(await sendRequest({ ...project, ...records, server, client }));
    expected[caller] = allowed.includes(caller) ? success : (SESSION_ERRORS[caller] ?? refusal);
  }
  assert.deepEqual(actual, expected);
}

const ROUTE_CASES = {
  "GET /health": { allowed: CALLERS },
  "POST /auth/signup": {
    allowed: CALLERS,
    getJson: () => ({
      email: `${randomUUID()}@example.org`,
      password: TEST_PASSWORD,
      displayName: "Client",
    }),
  },
  "POST /auth/signin": {
    allowed: CALLERS,
    getJson: ({ admin }) => ({ email: admin.user.email, password: TEST_PASSWORD }),
  },
  "POST /auth/signout": { allowed: ACCOUNTS },
  "POST /auth/password": {
    allowed: ACCOUNTS,
    getJson: () => ({ currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD }),
  },
  "POST /devices": {
    allowed: [...ACCOUNTS, "unregistered device"],
    getJson: () => ({ platform: "ios", appVersion: "1.0.0", installationId: randomUUID() }),
  },
  "GET /devices": { allowed: ACCOUNTS },
  "DELETE /devices/:id": {
    allowed: ACCOUNTS,
    getPath: ({ client }) => `/devices/${client.deviceId}`,
  },
  "POST /invites/accept": {
    allowed: ACCOUNTS,
    getJson: ({ saveWrite, client }) =>
      saveWrite("invite.create", { email: client.user?.email ?? "client@example.org" }),
  },
  "POST /sync/push": { allowed: ACCOUNTS, getJson: () => ({ items: [] }) },
  "GET /sync/pull": { allowed: ACCOUNTS },
  "POST /photos": {
    allowed: EDITORS,
    refusal: "permission_denied",
    sendRequest: ({ client, projectId, asset }) =>
      client.uploadPhoto({ projectId, parentId: asset.id }),
  },
  "GET /photos/:key": {
    allowed: MEMBERS,
    refusal: "not_found",
    getPath: ({ photo }) => `/photos/${photo.remoteKey}`,
  },
  "GET /projects/:id/audit-log": {
    allowed: MEMBERS,
    refusal: "not_found",
    getPath: ({ projectId, asset }) => `/projects/${projectId}/audit-log?recordId=${asset.id}`,
  },
  "GET /tiles": { allowed: ACCOUNTS },
  "GET /tiles/:z/:x/:y.png": {
    allowed: ACCOUNTS,
    success: "not_found",
    getPath: () => "/tiles/0/0/0.png",
  },
};

// The records belong to the project's creator, who is none of the callers with a usable session.
const WRITE_CASES = [
  ["project.create", ACCOUNTS, () => ({})],
  ["project.update", ADMINS, ({ projectId }) => ({ id: projectId, name: "Renamed" })],
  ["asset.create", EDITORS, () => ({})],
  ["asset.update", EDITORS, ({ asset }) => ({ id: asset.id, status: "retired" })],
  ["event.create", EDITORS, ({ asset }) => ({ assetId: asset.id })],
  ["event.update", [], ({ event }) => ({ id: event.id, notes: "Edited" })],
  ["event.void", ADMINS, ({ event }) => ({ id: event.id })],
  ["photo.remove", EDITORS, ({ photo }) => ({ id: photo.id })],
  ["assignment.create", ADMINS, ({ assignment }) => ({ ...assignment, id: randomUUID() })],
  ["assignment.update", ADMINS, ({ assignment }) => ({ id: assignment.id, state: "cancelled" })],
  ["invite.create", ADMINS, () => ({})],
  ["invite.remove", ADMINS, ({ invite }) => ({ id: invite.id })],
  ["membership.update", ADMINS, ({ member }) => ({ id: member.user.id, role: "admin" })],
  ["membership.remove", ADMINS, ({ member }) => ({ id: member.user.id })],
];

test("has a case for every route", () => {
  assert.deepEqual(Object.keys(ROUTE_CASES).sort(), [...registeredRoutes].sort());
});

for (const [route, { getPath, getJson, ...routeCase }] of Object.entries(ROUTE_CASES)) {
  const [method, path] = route.split(" ");
  async function sendRequest(context) {
    const json = await getJson?.(context);
    return context.client.sendRequest(`${method} ${getPath?.(context) ?? path}`, { json });
  }

  testContract(`answers ${route} according to the caller`, (server) =>
    assertOutcomes({ server, sendRequest, ...routeCase }),
  );
}

for (const [action, allowed, getFields] of WRITE_CASES) {
  async function sendRequest(context) {
    const projectsBefore = await context.admin.listProjects();
    const json = { items: [context.buildItem(action, getFields(context))] };
    const response = await context.client.sendRequest("POST /sync/push", { json });
    if (getOutcome(response) !== "ok") {
      assert.deepEqual(await context.admin.listProjects(), projectsBefore);
    }
    return response;
  }

  testContract(`answers ${action} according to the caller`, (server) =>
    assertOutcomes({ server, allowed, refusal: "rejected:permission", sendRequest }),
  );
}

for (const [action, , getFields] of WRITE_CASES) {
  if (!["event.update", "event.void"].includes(action)) continue;

  testContract(
    `answers ${action} by the event's author according to their role`,
    async (server) => {
      const { addClient, saveWrite, buildItem } = await createProject(server);
      const results = [];

      for (const role of MEMBERS) {
        const client = await addClient("editor");
        const event = await saveWrite("event.create", {}, { client });
        await addClient(role, client);
        results.push(await client.pushItem(buildItem(action, getFields({ event }))));
      }

      assert.deepEqual(summarizeResults(results), ["ok", "ok", "rejected:permission"]);
    },
  );
}

for (const [action, allowed, getFields] of WRITE_CASES) {
  if (action.endsWith(".create") || action === "project.update") continue;

  async function sendRequest(context) {
    const ownProject = await createProject(context.server);
    if (context.client.user) await ownProject.addClient("admin", context.client);
    const rowsBefore = await context.pullRows();
    const json = { items: [ownProject.buildItem(action, getFields(context))] };
    const response = await context.client.sendRequest("POST /sync/push", { json });
    assert.deepEqual(await context.pullRows(), rowsBefore);
    return response;
  }

  // A user id names a membership only within the project of the write.
  const allowedCallers = action.startsWith("membership.") ? ACCOUNTS : allowed;
  testContract(`changes nothing when ${action} refers to another project's record`, (server) =>
    assertOutcomes({
      server,
      sendRequest,
      allowed: allowedCallers,
      success: "record_not_found",
      refusal: "rejected:permission",
    }),
  );
}
