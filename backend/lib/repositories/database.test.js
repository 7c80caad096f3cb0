import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { after, test } from "node:test";

import pg from "pg";

import { signIn } from "../../../test-support/api/client.js";
import { assertError } from "../../../test-support/api/contract.js";
import { createProject } from "../../../test-support/api/project.js";
import { blockSaves } from "../../../test-support/api/timing.js";
import { startTestBackend } from "../../../test-support/backend.js";
import { startServer } from "../start-server.js";

const backend = await startTestBackend();
after(backend.close);

/** Forwards a loopback port to PostgreSQL. `setAvailable(false)` cuts and refuses connections. */
async function startDatabaseProxy() {
  const { host, port, user, password, database } = new pg.Client(backend.databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  let isAvailable = true;

  const proxy = net.createServer((downstream) => {
    if (!isAvailable) return void downstream.destroy();
    const upstream = net.connect(target);
    for (const [source, destination] of [
      [downstream, upstream],
      [upstream, downstream],
    ]) {
      source.on("error", () => destination.destroy()).pipe(destination);
      sockets.push(source);
    }
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  function setAvailable(value) {
    isAvailable = value;
    if (!isAvailable) for (const socket of sockets.splice(0)) socket.destroy();
  }

  const credentials = [user, password ?? ""].map(encodeURIComponent).join(":");
  const databaseUrl = `postgres://${credentials}@127.0.0.1:${proxy.address().port}/${database}`;
  return { databaseUrl, setAvailable, close: () => proxy.close() };
}

async function createProxiedProject(t) {
  const { databaseUrl, setAvailable, close } = await startDatabaseProxy();
  const { photoDirectory } = backend;
  const server = await startServer({ databaseUrl, photoDirectory, host: "127.0.0.1", port: 0 });
  t.after(() => server.close().then(close));
  const project = await createProject(backend);
  return { ...project, setAvailable, client: await signIn(server, project.admin.user) };
}

test("answers 503, not 401, while the database is unreachable", async (t) => {
  const { client, setAvailable } = await createProxiedProject(t);

  setAvailable(false);

  assertError(await client.sendRequest("GET /sync/pull"), 503, "service_unavailable");
  assertError(await client.sendRequest("GET /health"), 503, "service_unavailable");
});

test("applies a push once after its connection was cut mid-transaction", async (t) => {
  const { client, buildItem, pullRows, setAvailable } = await createProxiedProject(t);
  const item = buildItem("event.create");
  const block = await blockSaves(backend);
  const interruptedPush = client.sendRequest("POST /sync/push", { json: { items: [item] } });
  await block.waitForBlockedQueries(1);

  setAvailable(false);
  assertError(await interruptedPush, 503, "service_unavailable");
  await block.release();
  setAvailable(true);

  assert.equal((await client.pushItem(item)).result, "ok");
  assert.equal((await pullRows()).events.length, 1);
});

test("answers a pull while more pushes wait for one project than the pool has connections", async () => {
  const { admin, buildItem } = await createProject(backend);
  const block = await blockSaves(backend);
  const pushes = Array.from({ length: 40 }, () => admin.pushItem(buildItem("event.create")));
  await block.waitForBlockedQueries(1);

  const { status } = await admin.sendRequest("GET /sync/pull");

  await block.release();
  await Promise.all(pushes);
  assert.equal(status, 200);
});
