import * as v from "valibot";

import { idSchema } from "../../../domain/field-schemas.js";
import { LIMITS } from "../../../domain/limits.js";
import { toTimestamp } from "../../../domain/time.js";
import { parseInput } from "../../../domain/validation.js";
import { pullProjects } from "../sync/pull-projects.js";
import { parsePushBody, pushItems } from "../sync/push-items.js";

const cursorSchema = v.pipe(
  v.string(),
  v.regex(/^\d{1,15}$/, "Expected a non-negative integer of at most 15 digits"),
  v.transform(Number),
);
const pullQuerySchema = v.object({
  since: v.optional(cursorSchema),
  projectId: v.optional(idSchema),
});

/** Returns the HTTP status and body of a push: 403 if every item was rejected for permission. */
export function buildPushResponse({ serverTime, results }) {
  const isDenied =
    results.length > 0 && results.every(({ result }) => result === "rejected:permission");
  if (!isDenied) return { status: 200, body: { serverTime, results } };
  const message = "The caller's role allows none of the items";
  return { status: 403, body: { code: "permission_denied", message, serverTime, results } };
}

/** Fastify plugin for push and pull. */
export async function registerSyncRoutes(app, { repositories, clock, pageLimits }) {
  const getServerTime = () => toTimestamp(clock.getNowMs());

  app.post("/sync/push", { bodyLimit: LIMITS.pushBytes }, async (request, reply) => {
    const items = parsePushBody(request.body);
    // 4 MB of nested JSON takes 100 MB of heap, so it is released before waiting for the database.
    request.body = null;

    const results = await pushItems({ repositories, clock, session: request.session, items });
    const { status, body } = buildPushResponse({ serverTime: getServerTime(), results });
    return reply.status(status).send(body);
  });

  app.get("/sync/pull", async (request, reply) => {
    const body = await pullProjects({
      ...parseInput(pullQuerySchema, request.query),
      repositories,
      pageLimits,
      serverTime: getServerTime(),
      userId: request.session.user.id,
    });
    return reply.type("application/json; charset=utf-8").send(body);
  });
}
