import { getCodeKey } from "../../../domain/asset-codes.js";
import { CHECK_KINDS } from "../../../domain/constants.js";
import { buildInsertSql, buildSelectList, buildUpsertSql } from "./tables.js";

// Most assets in a push change only through a check, so only those two columns are sent for them.
function splitAssetRows(rows, auditEntries) {
  const editedIds = new Set(
    auditEntries.filter((entry) => entry.entity === "asset").map((entry) => entry.recordId),
  );
  return {
    assets: rows
      .filter((row) => editedIds.has(row.id))
      .map((row) => ({ ...row, codeKey: getCodeKey(row.code) })),
    checked_assets: rows
      .filter((row) => !editedIds.has(row.id))
      .map(({ id, lastCheckAt, revision }) => ({ id, lastCheckAt, revision })),
  };
}

function buildLastCheckUpdateSql(parameter) {
  return `UPDATE assets SET last_check_at = record."lastCheckAt", revision = record.revision
    FROM json_to_recordset(${parameter}) AS record (id uuid, "lastCheckAt" timestamptz, revision bigint)
    WHERE assets.id = record.id`;
}

/** Resolves to the role of a current member, or null. `client` is a pool or a connection. */
export async function queryRole(client, { projectId, userId }) {
  const { rows } = await client.query(
    "SELECT role FROM memberships WHERE project_id = $1 AND user_id = $2 AND NOT removed",
    [projectId, userId],
  );
  return rows[0]?.role ?? null;
}

/**
 * Locks a project's row until `client` commits, and returns the operations on that project.
 * `project` is null if the project does not exist.
 */
export async function openProjectTransaction({ client, projectId }) {
  async function selectRows(table, condition, values) {
    const sql = `SELECT ${buildSelectList(table)} FROM ${table} WHERE ${condition}`;
    return (await client.query(sql, values)).rows;
  }

  const [storedProject = null] = await selectRows("projects", "id = $1 FOR UPDATE", [projectId]);

  function buildSaveSql(name, parameter) {
    if (name === "checked_assets") return buildLastCheckUpdateSql(parameter);
    // A project that did not exist was not locked, so a concurrent create must fail its insert.
    const isInsertOnly = name === "audit_log" || storedProject === null;
    return isInsertOnly ? buildInsertSql(name, parameter) : buildUpsertSql(name, parameter);
  }

  // One statement saves every table: the role triggers depend on it, and it is one round trip.
  async function saveRows({ writerId, project, rowsByCollection, auditEntries }) {
    const rowGroups = Object.entries({
      projects: [project],
      ...rowsByCollection,
      ...splitAssetRows(rowsByCollection.assets, auditEntries),
      audit_log: auditEntries,
    }).filter(([, rows]) => rows.length > 0);

    const statements = rowGroups.map(
      ([name], index) => `saved_${name} AS (${buildSaveSql(name, `$${index + 1}`)})`,
    );
    await client.query("SELECT set_config('traptally.user_id', $1, true)", [writerId]);
    await client.query(
      `WITH ${statements.join(", ")} SELECT`,
      rowGroups.map(([, rows]) => JSON.stringify(rows)),
    );
  }

  return {
    project: storedProject,
    saveRows,
    getRole: (membership) => queryRole(client, membership),

    /** Resolves to every record of this project in `collection`. */
    listRecords: (collection) => selectRows(collection, "project_id = $1", [projectId]),

    /** Resolves to the records with these ids, in any project. */
    findRecords: (collection, ids) => selectRows(collection, "id = ANY ($1)", [ids]),

    /** Resolves to the audit log entries of these write ids, in any project. */
    findAuditEntries: (writeIds) => selectRows("audit_log", "id = ANY ($1)", [writeIds]),

    findAssetsByCodeKey: (codeKeys) =>
      selectRows("assets", "project_id = $1 AND code_key = ANY ($2)", [projectId, codeKeys]),

    /** Resolves to the latest check of each asset among the events not in `excludedIds`. */
    findLatestChecks: ({ assetIds, excludedIds }) =>
      selectRows(
        "events",
        `id = ANY (ARRAY(
           SELECT (
             SELECT id FROM events
             WHERE asset_id = checked_asset_id AND NOT voided AND kind = ANY ($2) AND id <> ALL ($3)
             ORDER BY least(occurred_at, received_at) DESC LIMIT 1
           ) FROM unnest($1::uuid[]) AS checked_asset_id
         ))`,
        [assetIds, CHECK_KINDS, excludedIds],
      ),
  };
}
