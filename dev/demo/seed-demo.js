import moment from "moment";

import { addDuration, MINUTE_MS } from "../../domain/time.js";
import { addMember } from "../fake-api/add-member.js";
import { DEMO_ACCOUNTS } from "./accounts.js";
import { openApiSession } from "./api-session.js";
import { buildDemoAssets, DEMO_LINES } from "./assets.js";
import { buildDemoEvents, HISTORY_DAYS } from "./events.js";
import { createDemoPhoto } from "./photos.js";
import { createSeededRandom } from "./seeded-random.js";

const SEED = 7;
const ASSIGNMENT_AGE_DAYS = 5;

function buildAssignments(random, { assets, sessions }) {
  return DEMO_LINES.map((line, index) => ({
    id: random.createId(),
    title: line.name,
    assetIds: assets.filter((asset) => asset.line === line).map((asset) => asset.id),
    assigneeId: sessions[line.worker].user.id,
    dueDate: moment()
      .add(index * 4, "days")
      .format("YYYY-MM-DD"),
  }));
}

async function uploadPhotos(random, { projectId, assets, events, sessions, startedAt }) {
  for (const asset of assets.filter(({ notes }) => notes !== "")) {
    const photo = {
      id: random.createId(),
      projectId,
      parentType: "asset",
      parentId: asset.id,
      takenAt: startedAt,
    };
    await sessions.manager.uploadPhoto(photo, await createDemoPhoto(random));
  }
  for (const event of events.filter(({ photoIds }) => photoIds?.length > 0)) {
    const photo = {
      id: event.photoIds[0],
      projectId,
      parentType: "event",
      parentId: event.id,
      takenAt: event.occurredAt,
    };
    await sessions[event.worker].uploadPhoto(photo, await createDemoPhoto(random));
  }
}

/**
 * Creates the demo accounts and project once. Every id comes from a fixed seed, so running it again
 * after an interruption completes the project without duplicates. Resolves to the project id.
 */
export async function seedDemo({ url: apiUrl, repositories }) {
  const random = createSeededRandom(SEED);
  const projectId = random.createId();
  const sessions = {};
  for (const [name, account] of Object.entries(DEMO_ACCOUNTS)) {
    sessions[name] = await openApiSession({ apiUrl, account, installationId: random.createId() });
  }
  // The client joins last, so its membership means that the project is complete.
  if ((await sessions.client.api.listProjects()).projects.length > 0) return projectId;

  function createRecords(name, entity, records, updatedAt) {
    return sessions[name].pushItems(
      records.map((record) => ({
        id: random.createId(),
        entity,
        op: "create",
        payload: { ...record, projectId },
        updatedAt: updatedAt ?? record.occurredAt,
      })),
    );
  }

  function joinProject(name) {
    return addMember({
      repositories,
      projectId,
      user: sessions[name].user,
      role: DEMO_ACCOUNTS[name].role,
    });
  }

  const startedAt = moment().subtract(HISTORY_DAYS, "days").toISOString();
  const assets = buildDemoAssets(random);
  const events = buildDemoEvents(random, assets);
  await createRecords("manager", "project", [{ id: projectId, name: "Rimu Ridge" }], startedAt);
  await createRecords(
    "manager",
    "asset",
    assets.map((asset, index) => ({
      ...asset,
      occurredAt: addDuration(startedAt, index * MINUTE_MS),
    })),
  );
  for (const name of ["workerA", "workerB"]) {
    await joinProject(name);
    await createRecords(
      name,
      "event",
      events.filter((event) => event.worker === name),
    );
  }
  await createRecords(
    "manager",
    "assignment",
    buildAssignments(random, { assets, sessions }),
    moment().subtract(ASSIGNMENT_AGE_DAYS, "days").toISOString(),
  );
  await uploadPhotos(random, { projectId, assets, events, sessions, startedAt });
  await joinProject("client");
  return projectId;
}
