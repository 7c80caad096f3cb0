import assert from "node:assert/strict";
import { test } from "node:test";

import { startFakeApi } from "../../dev/fake-api/index.js";
import { createApiClient, signIn, signUp, TEST_PASSWORD } from "../../test-support/api/client.js";
import { assertError } from "../../test-support/api/contract.js";

async function startLimitedServer(t, options) {
  const server = await startFakeApi({ rateLimits: {}, trustProxy: "loopback", ...options });
  t.after(server.close);
  const client = await signUp(server);

  function attemptSignIn({
    email = client.user.email,
    password = "wrong",
    forwardedFor = "192.0.2.1",
  } = {}) {
    const options = { json: { email, password }, headers: { "x-forwarded-for": forwardedFor } };
    return createApiClient(server).sendRequest("POST /auth/signin", options);
  }
  return { server, client, attemptSignIn };
}

/** Sends `requestCount` requests in turn, and counts the responses by status. */
async function countStatuses(requestCount, sendRequest) {
  const counts = {};
  for (let index = 0; index < requestCount; index += 1) {
    const { status } = await sendRequest(index);
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

test("refuses even the right password after 10 wrong ones", async (t) => {
  const { attemptSignIn } = await startLimitedServer(t);
  assert.deepEqual(await countStatuses(10, () => attemptSignIn()), { 401: 10 });

  const response = await attemptSignIn({ password: TEST_PASSWORD });

  assertError(response, 429, "rate_limited");
  assert.ok(Number(response.headers.get("retry-after")) > 0);
});

test("checks only 10 of many parallel guesses", async (t) => {
  const { attemptSignIn } = await startLimitedServer(t);

  const responses = await Promise.all(Array.from({ length: 30 }, () => attemptSignIn()));

  assert.equal(responses.filter(({ status }) => status === 401).length, 10);
});

test("lets the owner sign in while another address is guessing", async (t) => {
  const { attemptSignIn } = await startLimitedServer(t);
  await countStatuses(60, () => attemptSignIn({ forwardedFor: "192.0.2.2" }));

  assert.equal((await attemptSignIn({ password: TEST_PASSWORD })).status, 200);
});

test("limits the guesses at one account from many addresses", async (t) => {
  const { attemptSignIn } = await startLimitedServer(t);

  const counts = await countStatuses(55, (index) =>
    attemptSignIn({ forwardedFor: `192.0.2.${index}` }),
  );

  assert.deepEqual(counts, { 401: 50, 429: 5 });
});

test("limits the guesses at many accounts from one address", async (t) => {
  const { attemptSignIn } = await startLimitedServer(t, { rateLimits: { guessesPerAddress: 5 } });

  const counts = await countStatuses(7, (index) =>
    attemptSignIn({ email: `${index}@example.org` }),
  );

  assert.deepEqual(counts, { 401: 5, 429: 2 });
});

test("takes the address that the proxy appended, not one that the client sent", async (t) => {
  const { attemptSignIn } = await startLimitedServer(t);

  const counts = await countStatuses(12, (index) =>
    attemptSignIn({ forwardedFor: `198.51.100.${index}, 192.0.2.1` }),
  );

  assert.deepEqual(counts, { 401: 10, 429: 2 });
});

test("does not count successful sign-ins", async (t) => {
  const { attemptSignIn } = await startLimitedServer(t);

  assert.deepEqual(await countStatuses(20, () => attemptSignIn({ password: TEST_PASSWORD })), {
    200: 20,
  });
});

test("lets a crew of 50 behind one address sign up, mistype twice and sign in", async (t) => {
  const { server, attemptSignIn } = await startLimitedServer(t, { trustProxy: undefined });

  const counts = await countStatuses(50, async () => {
    const { email } = (await signUp(server)).user;
    await countStatuses(2, () => attemptSignIn({ email }));
    return attemptSignIn({ email, password: TEST_PASSWORD });
  });

  assert.deepEqual(counts, { 200: 50 });
});

test("limits the sign-ups of one address", async (t) => {
  const { server } = await startLimitedServer(t, { rateLimits: { signUpsPerAddress: 1 } });

  await assert.rejects(signUp(server), /429/);
});

test("limits guesses at an invite code", async (t) => {
  const { client } = await startLimitedServer(t);

  assert.deepEqual(await countStatuses(12, () => client.acceptInvite("ABCDE12345")), {
    404: 10,
    429: 2,
  });
});

test("counts requests per session, and tiles apart from them", async (t) => {
  const { server, client } = await startLimitedServer(t, { rateLimits: { requestsPerSession: 2 } });
  const otherSession = await signIn(server, client.user);
  await client.listProjects();

  assertError(await client.sendRequest("GET /sync/pull"), 429, "rate_limited");
  assertError(await client.sendRequest("GET /tiles/0/0/0.png"), 404, "not_found");
  assert.equal((await otherSession.sendRequest("GET /sync/pull")).status, 200);
});
