import assert from "node:assert/strict";
import { test } from "node:test";

import { buildReport } from "../../domain/report.js";
import { startTestBackend } from "../../test-support/backend.js";
import { downloadProject } from "../../test-support/sync-checks.js";
import { createTeam } from "../../test-support/team.js";
import { recordFieldChecks } from "./field-data.js";

process.env.TZ = "Pacific/Auckland";

async function downloadFieldProject() {
  const team = await createTeam({ backend: await startTestBackend() });
  try {
    team.admin.goOffline();
    await recordFieldChecks(team.admin);
    await team.admin.goOnline();
    return await downloadProject(team);
  } finally {
    await team.close();
  }
}

const project = await downloadFieldProject();

for (const [startDate, endDate, ...expected] of [
  ["2020-01-01", "2025-12-31", 8302, 1108, ["Rat 458", "Mouse 442", "Hedgehog 53"]],
  ["2024-01-01", "2024-12-31", 1328, 144, ["Mouse 81", "Rat 26", "Bird 11"]],
  ["2024-09-01", "2024-09-30", 123, 12, ["Mouse 8", "Bird 4"]],
]) {
  test(`reproduces the totals from ${startDate} to ${endDate} in Pacific/Auckland`, () => {
    const { checkCount, catchCount, species } = buildReport(project, { startDate, endDate });
    assert.deepEqual(
      [checkCount, catchCount, species.slice(0, 3).map(({ name, total }) => `${name} ${total}`)],
      expected,
    );
  });
}
