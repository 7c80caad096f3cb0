import { randomUUID } from "node:crypto";

import * as v from "valibot";

import { buildTextSchema } from "../../../domain/field-schemas.js";
import { LIMITS } from "../../../domain/limits.js";
import { toTimestamp } from "../../../domain/time.js";
import { parseInput } from "../../../domain/validation.js";
import { HttpError } from "../errors.js";
import { parsePathId } from "./parse-path-id.js";

const deviceTextSchema = v.pipe(buildTextSchema(LIMITS.nameLength), v.nonEmpty());
const deviceSchema = v.object({
  platform: deviceTextSchema,
  appVersion: deviceTextSchema,
  installationId: deviceTextSchema,
});

/** Fastify plugin for registering, listing and revoking the caller's devices. */
export async function registerDeviceRoutes(app, { repositories: { devices }, clock }) {
  app.post("/devices", { config: { isDeviceOptional: true } }, async (request) => {
    const fields = parseInput(deviceSchema, request.body);
    const { session } = request;
    if (session.deviceId !== null) return { id: session.deviceId };

    const deviceId = await devices.registerDevice({
      ...fields,
      id: randomUUID(),
      userId: session.user.id,
      registeredAt: toTimestamp(clock.getNowMs()),
    });
    const id = await devices.bindSession({ tokenHash: session.tokenHash, deviceId });
    if (!id) throw new HttpError("invalid_session", "The session ended during the request");
    return { id };
  });

  app.get("/devices", async (request) => ({
    devices: await devices.listDevices(request.session.user.id),
  }));

  app.delete("/devices/:id", async (request, reply) => {
    const deviceId = parsePathId(request.params.id);
    if (!(await devices.revokeDevice({ userId: request.session.user.id, deviceId }))) {
      throw new HttpError("not_found", `The caller has no device ${deviceId}`);
    }
    return reply.status(204).send();
  });
}
