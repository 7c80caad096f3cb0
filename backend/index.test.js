import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createApiClient, signUp, TEST_PASSWORD } from "../test-support/api/client.js";
import { summarizeResults } from "../test-support/api/contract.js";
import { buildItem, createProject } from "../test-support/api/project.js";
import { blockSaves, waitForBlockedQueries, waitUntil } from "../test-support/api/timing.js";
import { startTestBackend } from "../test-support/backend.js";
import { spawnBackend } from "../test-support/backend-process.js";
import { queryDatabase } from "../test-support/database.js";

const backend = await startTestBackend();
after(backend.close);

async function startInstance(t) {
  const instance = await spawnBackend(backend);
  t.after(() => instance.stop());
  const connectClient = ({ token }) => createApiClient({ url: instance.url, token });
  return { ...instance, connectClient };
}

test("finishes a push in progress on SIGTERM, then exits with code 0", async (t) => {
  const instance = await startInstance(t);
  const project = await createProject(backend);
  const client = instance.connectClient(project.admin);
  const block = await blockSaves(backend);
  const push = client.pushItem(project.buildItem("event.create"));
  await block.waitForBlockedQueries(1);

  const exitCode = instance.stop("SIGTERM");
  await waitUntil(() =>
    client.sendRequest("GET /health").then(
      () => false,
      () => true,
    ),
  );
  await block.release();

  assert.equal((await push).result, "ok");
  assert.equal(await exitCode, 0);
});

test("creates a project once when two instances receive the same push", async (t) => {
  const instance = await startInstance(t);
  const client = await signUp(backend);
  const item = buildItem("project.create");
  const block = await blockSaves(backend);

  const pushes = [client.pushItem(item), instance.connectClient(client).pushItem(item)];
  await block.waitForBlockedQueries(2);
  await block.release();

  assert.deepEqual(summarizeResults(await Promise.all(pushes)), ["ok", "ok"]);
  assert.equal((await client.listProjects()).length, 1);
});

test("delays a push while another instance has a transaction on its project", async (t) => {
  const instance = await startInstance(t);
  const project = await createProject(backend);
  let push;

  await backend.repositories.projects.runTransaction(project.projectId, () => {
    push = instance.connectClient(project.admin).pushItem(project.buildItem("event.create"));
    return waitForBlockedQueries(backend, 1);
  });

  assert.equal((await push).result, "ok");
});

test("misses and doubles no row when one of two instances is killed mid-push", async (t) => {
  const instances = await Promise.all([startInstance(t), startInstance(t)]);
  const project = await createProject(backend);
  const { id: assetId } = await project.saveWrite("asset.create");
  const clients = instances.map((instance) => instance.connectClient(project.admin));
  const pushedIds = [];
  const pulledIds = [];
  let cursor = 0;
  let retryCount = 0;

  async function pushBatch(client) {
    const items = Array.from({ length: 20 }, () => project.buildItem("event.create", { assetId }));
    pushedIds.push(...items.map((item) => item.payload.id));
    await client.pushItems(items).catch(() => {
      retryCount += 1;
      return clients[1].pushItems(items);
    });
  }

  async function pullChanges() {
    const rows = await clients[1].pullRows(project.projectId, cursor);
    pulledIds.push(...rows.events.map((event) => event.id));
    cursor = rows.cursor;
  }

  async function pushWhilePulling() {
    let isPushing = true;
    const pushes = Array.from({ length: 20 }, (_, index) => pushBatch(clients[index % 2]));
    const completion = Promise.all(pushes).finally(() => (isPushing = false));
    while (isPushing) await pullChanges();
    await completion;
  }

  await pushWhilePulling();
  const block = await blockSaves(backend);
  const interruptedRound = pushWhilePulling();
  await block.waitForBlockedQueries(2);
  await instances[0].stop("SIGKILL");
  await block.release();
  await interruptedRound;
  await pullChanges();

  assert.equal(retryCount, 10);
  assert.deepEqual(pulledIds.sort(), pushedIds.sort());
});

test("neither logs nor stores a token or a password", async (t) => {
  const instance = await startInstance(t);
  const client = await signUp(instance);
  await client.listProjects();
  await instance.stop("SIGTERM");

  const sql = "SELECT * FROM sessions JOIN users ON users.id = user_id WHERE user_id = $1";
  const rows = await queryDatabase(backend.databaseUrl, sql, [client.user.id]);

  const text = instance.getOutput() + JSON.stringify(rows);
  assert.match(text, /\/sync\/pull.*scrypt/s);
  for (const secret of [client.token, TEST_PASSWORD]) assert.ok(!text.includes(secret));
});

test("exits with a line that names DATABASE_URL when the database is missing", async () => {
  const url = new URL(backend.databaseUrl);
  url.pathname += "_missing";

  await assert.rejects(
    spawnBackend({ ...backend, databaseUrl: url.href }),
    /listened: DATABASE_URL is not usable: database .* does not exist\n$/,
  );
});
