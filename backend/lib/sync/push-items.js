import { LIMITS } from "../../../domain/limits.js";
import { toTimestamp } from "../../../domain/time.js";
import { ValidationError } from "../../../domain/validation.js";
import { getWriteProjectId, parseWrite } from "../../../domain/write-schemas.js";
import { formatValidationMessage, HttpError } from "../errors.js";
import { applyProjectWrites } from "./apply-project-writes.js";

function parseItem(item) {
  const id = typeof item?.id === "string" ? item.id : null;
  try {
    return { id, write: parseWrite(item) };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const message = formatValidationMessage(error);
    return { id, refusal: { result: "conflict", reason: "invalid", message } };
  }
}

/**
 * Validates the body of a push. Each item becomes `{ id, write }`, or `{ id, refusal }` if invalid.
 *
 * @throws {HttpError} If `body.items` is not an array within the limit.
 */
export function parsePushBody(body) {
  if (!Array.isArray(body?.items)) throw new HttpError("invalid_request", "items must be an array");
  if (body.items.length > LIMITS.pushItems) {
    const message = `items must have at most ${LIMITS.pushItems} entries, got ${body.items.length}`;
    throw new HttpError("payload_too_large", message);
  }
  return body.items.map(parseItem);
}

/** Applies the items of `parsePushBody`, one transaction per project, and returns their results. */
export async function pushItems({ repositories, clock, session, items }) {
  const validWrites = items.filter((item) => item.write).map((item) => item.write);
  const outcomesByWrite = new Map();

  for (const projectId of new Set(validWrites.map(getWriteProjectId))) {
    const writes = validWrites.filter((write) => getWriteProjectId(write) === projectId);
    const outcomes = await repositories.projects.runTransaction(projectId, (transaction) => {
      const receivedAt = toTimestamp(clock.getNowMs());
      return applyProjectWrites({ transaction, writes, session, receivedAt });
    });
    writes.forEach((write, index) => outcomesByWrite.set(write, outcomes[index]));
  }
  return items.map(({ id, write, refusal }) => ({
    id,
    ...(refusal ?? outcomesByWrite.get(write)),
  }));
}
