import assert from "node:assert/strict";

import { DAY_MS } from "../../../domain/time.js";
import { signIn, signUp } from "../../../test-support/api/client.js";
import { assertError, startContractSuite } from "../../../test-support/api/contract.js";

const testContract = await startContractSuite();
const installationId = "installation-1";

testContract("lists the caller's own device", async (server) => {
  await signUp(server);
  const client = await signUp(server);

  const devices = await client.listDevices();

  const { registeredAt } = devices[0];
  assert.equal(new Date(registeredAt).toISOString(), registeredAt);
  assert.deepEqual(devices, [
    {
      id: client.deviceId,
      platform: "android",
      appVersion: "1.0.0",
      registeredAt,
      lastSeenAt: registeredAt,
      revoked: false,
    },
  ]);
});

testContract("gives the same user and installation the same device", async (server) => {
  const { user, deviceId } = await signUp(server, { installationId });

  assert.equal((await signIn(server, { email: user.email, installationId })).deviceId, deviceId);
});

testContract("gives two users of one installation separate devices", async (server) => {
  const { deviceId } = await signUp(server, { installationId });

  assert.notEqual((await signUp(server, { installationId })).deviceId, deviceId);
});

testContract("gives a revoked installation a new device", async (server) => {
  const { user, deviceId, sendRequest } = await signUp(server, { installationId });
  await sendRequest(`DELETE /devices/${deviceId}`);

  const client = await signIn(server, { email: user.email, installationId });

  assert.deepEqual(
    (await client.listDevices()).map((device) => device.revoked),
    [true, false],
  );
});

testContract("binds a session to a device only once", async (server) => {
  const client = await signUp(server);

  assert.equal(await client.registerDevice("another-installation"), client.deviceId);
  assert.equal((await client.listDevices()).length, 1);
});

testContract("advances lastSeenAt when the device makes a request", async (server) => {
  const client = await signUp(server);
  server.advanceClock(DAY_MS);

  const [device] = await client.listDevices();

  assert.ok(Date.parse(device.lastSeenAt) - Date.parse(device.registeredAt) >= DAY_MS);
});

testContract("refuses to revoke another user's device", async (server) => {
  const owner = await signUp(server);
  const otherUser = await signUp(server);

  assertError(await otherUser.sendRequest(`DELETE /devices/${owner.deviceId}`), 404, "not_found");
  assert.equal((await owner.listDevices())[0].revoked, false);
});
