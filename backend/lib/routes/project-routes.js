import * as v from "valibot";

import { inviteAcceptanceSchema } from "../../../domain/account-schemas.js";
import { idSchema } from "../../../domain/field-schemas.js";
import { parseInput } from "../../../domain/validation.js";
import { acceptInvite } from "../accept-invite.js";
import { HttpError } from "../errors.js";
import { parsePathId } from "./parse-path-id.js";

/** The log also holds team changes, which are not for every member to read. */
const READABLE_AUDIT_ENTITIES = ["asset", "event", "photo"];

const auditQuerySchema = v.object({ recordId: idSchema });

function formatAuditEntry({ projectId, recordId, outcome, ...entry }) {
  return { ...entry, staleFields: outcome.staleFields, warning: outcome.warning };
}

/** Fastify plugin for joining a project and reading its audit log. */
export async function registerProjectRoutes(app, { repositories, clock, rateLimiter }) {
  app.post("/invites/accept", async (request, reply) => {
    const { code } = parseInput(inviteAcceptanceSchema, request.body);
    const { session } = request;
    const secretName = `invite ${session.user.id}`;
    const projectId = await rateLimiter.limitGuesses({ request, reply, secretName }, () =>
      acceptInvite({ repositories, clock, session, code }),
    );
    return { projectId };
  });

  app.get("/projects/:id/audit-log", async (request) => {
    const projectId = parsePathId(request.params.id);
    const userId = request.session.user.id;
    if ((await repositories.projects.getRole({ projectId, userId })) === null) {
      throw new HttpError("not_found", `The caller has no project ${projectId}`);
    }
    const { recordId } = parseInput(auditQuerySchema, request.query);
    const entries = await repositories.projects.listAuditEntries({ projectId, recordId });
    return {
      entries: entries
        .filter((entry) => READABLE_AUDIT_ENTITIES.includes(entry.entity))
        .map(formatAuditEntry),
    };
  });
}
