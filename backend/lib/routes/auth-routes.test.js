import assert from "node:assert/strict";

import { DAY_MS } from "../../../domain/time.js";
import {
  createApiClient,
  signIn,
  signUp,
  TEST_PASSWORD,
} from "../../../test-support/api/client.js";
import { assertError, startContractSuite } from "../../../test-support/api/contract.js";

const testContract = await startContractSuite();
const NEW_PASSWORD = "a different password";

function postAnonymously(server, path, json) {
  return createApiClient(server).sendRequest(`POST ${path}`, { json });
}

function changePassword(client, fields) {
  const json = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD, ...fields };
  return client.sendRequest("POST /auth/password", { json });
}

testContract("signs in with an email address in another case and with spaces", async (server) => {
  const { user } = await signUp(server, { email: "manager@example.org" });

  const session = await signIn(server, { email: " Manager@Example.ORG " });

  assert.deepEqual(session.user, user);
  assert.deepEqual(Object.keys(user), ["id", "email", "displayName", "createdAt"]);
});

testContract("refuses a second account for one email address", async (server) => {
  const { user } = await signUp(server);
  const json = { email: user.email.toUpperCase(), password: TEST_PASSWORD, displayName: "Client" };

  assertError(await postAnonymously(server, "/auth/signup", json), 409, "duplicate_email");
});

testContract("answers a wrong password and an unknown address alike", async (server) => {
  const { user } = await signUp(server);
  const attemptSignIn = (email) =>
    postAnonymously(server, "/auth/signin", { email, password: "x" });

  const wrongPassword = await attemptSignIn(user.email);
  const unknownAddress = await attemptSignIn("unknown@example.org");

  assertError(wrongPassword, 401, "invalid_credentials");
  assert.deepEqual(unknownAddress.body, wrongPassword.body);
});

testContract("ends the session on sign-out", async (server) => {
  const client = await signUp(server);

  await client.sendRequest("POST /auth/signout");

  assertError(await client.sendRequest("GET /devices"), 401, "invalid_session");
});

testContract("accepts a sign-out that has a Content-Type and no body", async (server) => {
  for (const contentType of ["application/json", "application/x-www-form-urlencoded"]) {
    const client = await signUp(server);
    const headers = { "content-type": contentType };

    assert.equal((await client.sendRequest("POST /auth/signout", { headers })).status, 204);
  }
});

testContract("accepts only the new password after a change", async (server) => {
  const client = await signUp(server);
  const { email } = client.user;

  await changePassword(client);

  await assert.rejects(signIn(server, { email }), /401/);
  await assert.doesNotReject(signIn(server, { email, password: NEW_PASSWORD }));
});

testContract("ends only the other sessions on a password change", async (server) => {
  const client = await signUp(server);
  const otherClient = await signIn(server, client.user);

  await changePassword(client);

  assert.equal((await client.sendRequest("GET /devices")).status, 200);
  assertError(await otherClient.sendRequest("GET /devices"), 401, "invalid_session");
});

testContract("requires the current password to change it", async (server) => {
  const response = await changePassword(await signUp(server), { currentPassword: "wrong" });

  assertError(response, 401, "invalid_credentials");
});

testContract("still answers device_revoked after a password change", async (server) => {
  const client = await signUp(server);
  const lostPhone = await signIn(server, client.user);
  await client.sendRequest(`DELETE /devices/${lostPhone.deviceId}`);

  await changePassword(client);

  assertError(await lostPhone.sendRequest("GET /sync/pull"), 403, "device_revoked");
});

testContract("accepts a password whose macron is composed differently", async (server) => {
  const client = await signUp(server);
  await changePassword(client, { newPassword: "k\u0101k\u0101p\u014d island" });

  const password = "ka\u0304ka\u0304po\u0304 island";

  await assert.doesNotReject(signIn(server, { email: client.user.email, password }));
});

testContract("expires a session 180 days after its last use", async (server) => {
  const client = await signUp(server);
  const statuses = [];

  for (const idleDays of [179, 179, 181]) {
    server.advanceClock(idleDays * DAY_MS);
    statuses.push((await client.sendRequest("GET /sync/pull")).status);
  }

  assert.deepEqual(statuses, [200, 200, 401]);
});
