import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { COLLECTIONS } from "../domain/constants.js";
import { DAY_MS } from "../domain/time.js";
import { signIn, signUp } from "../test-support/api/client.js";
import { assertError } from "../test-support/api/contract.js";
import { createProject } from "../test-support/api/project.js";
import { startTestBackend } from "../test-support/backend.js";
import { queryDatabase } from "../test-support/database.js";

const CLI_PATH = fileURLToPath(new URL("cli.js", import.meta.url));

let clockOffsetMs = 0;
const server = await startTestBackend(undefined, {
  clock: { getNowMs: () => Date.now() + clockOffsetMs },
});
after(server.close);

async function runCli(cliArguments, photoDirectory = server.photoDirectory) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, PHOTO_DIRECTORY: photoDirectory };
  return (await promisify(execFile)(process.execPath, [CLI_PATH, ...cliArguments], { env })).stdout;
}

async function createProjectAwaitingDeletion(elapsedDays) {
  clockOffsetMs = -elapsedDays * DAY_MS;
  const project = await createProject(server);
  const { photo } = await project.addRecords();
  await project.saveWrite("project.update", {
    id: project.projectId,
    archived: true,
    deletionRequested: true,
  });
  clockOffsetMs = 0;
  return { ...project, photo };
}

test("reset-password prints a password that signs in", async () => {
  const { email } = (await signUp(server)).user;

  const password = (await runCli(["reset-password", email.toUpperCase()])).trim().split(" ").at(-1);

  await assert.doesNotReject(signIn(server, { email, password }));
});

test("reset-password ends the account's sessions", async () => {
  const client = await signUp(server);

  await runCli(["reset-password", client.user.email]);

  assertError(await client.sendRequest("GET /sync/pull"), 401, "invalid_session");
});

test("reset-password fails for an unknown address", async () => {
  await assert.rejects(runCli(["reset-password", "unknown@example.org"]), {
    code: 1,
    stderr: "No account has the email address unknown@example.org\n",
  });
});

test("prints the usage for an unknown command or a wrong number of operands", async () => {
  for (const cliArguments of [[], ["reset-password"], ["purge-projects", "--dry-run"]]) {
    await assert.rejects(runCli(cliArguments), { code: 1, stderr: /^Usage:/ });
  }
});

test("purge-projects deletes the rows and photos of a project after 30 days", async () => {
  const { projectId } = await createProjectAwaitingDeletion(31);

  const output = await runCli(["purge-projects"]);

  assert.ok(output.includes(projectId));
  assert.ok(!(await fs.readdir(server.photoDirectory)).includes(projectId));
  for (const table of [...COLLECTIONS, "audit_log"]) {
    const sql = `SELECT FROM ${table} WHERE project_id = $1`;
    assert.deepEqual(await queryDatabase(server.databaseUrl, sql, [projectId]), []);
  }
});

test("purge-projects keeps a project whose request is recent or was cancelled", async () => {
  const recent = await createProjectAwaitingDeletion(29);
  const cancelled = await createProjectAwaitingDeletion(31);
  await cancelled.saveWrite("project.update", {
    id: cancelled.projectId,
    deletionRequested: false,
  });

  await runCli(["purge-projects"]);

  for (const { admin, photo } of [recent, cancelled]) {
    assert.equal((await admin.sendRequest(`GET /photos/${photo.remoteKey}`)).status, 200);
  }
});

test("purge-projects deletes nothing when PHOTO_DIRECTORY does not exist", async () => {
  const { admin } = await createProjectAwaitingDeletion(31);
  const missingDirectory = path.join(server.photoDirectory, "missing");

  await assert.rejects(runCli(["purge-projects"], missingDirectory), { stderr: /PHOTO_DIRECTORY/ });

  assert.equal((await admin.listProjects()).length, 1);
});
