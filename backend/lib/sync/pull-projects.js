import { COLLECTIONS } from "../../../domain/constants.js";
import { hasPermission } from "../../../domain/permissions.js";

/** A page ends at `maxRows`, or with the row that brings its uncompressed JSON to `maxBytes`. */
export const DEFAULT_PAGE_LIMITS = { maxRows: 4000, maxBytes: 4 * 1024 * 1024 };

const SERVER_FIELDS = ["revision", "fieldUpdatedAt"];

function getVisibility(role) {
  if (hasPermission(role, "team.view")) {
    return { collections: COLLECTIONS, omittedFields: SERVER_FIELDS };
  }
  return {
    collections: COLLECTIONS.filter((collection) => collection !== "invites"),
    omittedFields: [...SERVER_FIELDS, "email"],
  };
}

// JSON text is passed around as chunks: nested arrays of strings, which are encoded once. Joining
// them at each level of the response would copy a page of several megabytes each time.
function encodeChunks(chunks) {
  return Buffer.concat(chunks.flat(Infinity).map((text) => Buffer.from(text)));
}

function separateWithCommas(items) {
  return items.map((item, index) => (index === 0 ? item : [",", item]));
}

/** Serializes a non-empty `object` with one more `key`, whose value is already serialized. */
function serializeWithMember(object, key, valueChunks) {
  return [`${JSON.stringify(object).slice(0, -1)},"${key}":`, valueChunks, "}"];
}

function serializeChanges(rows) {
  const members = COLLECTIONS.map((collection) => {
    const records = rows.filter((row) => row.collection === collection).map((row) => row.json);
    return [`"${collection}":[`, separateWithCommas(records), "]"];
  });
  return ["{", separateWithCommas(members), "}"];
}

async function readPage({ snapshot, project, since, maxRows, maxBytes }) {
  const query = { projectId: project.id, ...getVisibility(project.role) };
  const rows = await snapshot.listChanges({ ...query, since, maxRows, maxBytes });

  const byteCount = rows.reduce((sum, row) => sum + Buffer.byteLength(row.json), 0);
  const isFull = rows.length === maxRows || byteCount >= maxBytes;
  const hasMore = isFull && rows.at(-1).revision < project.revision;
  const nextCursor = hasMore ? rows.at(-1).revision : project.revision;

  const page = { ...project, nextCursor, hasMore };
  if (since === 0) page.totalRowCount = hasMore ? await snapshot.countRows(query) : rows.length;
  return serializeWithMember(page, "changes", serializeChanges(rows));
}

/**
 * Resolves to the body of a pull response as UTF-8 JSON. The repository returns each row already
 * serialized, so the rows are joined without being parsed.
 */
export function pullProjects({ repositories, pageLimits, serverTime, userId, projectId, since }) {
  return repositories.projects.readSnapshot(async (snapshot) => {
    const projects = await snapshot.listProjects({ userId, projectId });
    if (since === undefined) return Buffer.from(JSON.stringify({ serverTime, projects }));

    const maxBytes = Math.ceil(pageLimits.maxBytes / projects.length);
    const pages = [];
    for (const project of projects) {
      pages.push(await readPage({ ...pageLimits, maxBytes, snapshot, project, since }));
    }
    const pageList = ["[", separateWithCommas(pages), "]"];
    return encodeChunks(serializeWithMember({ serverTime }, "projects", pageList));
  });
}
