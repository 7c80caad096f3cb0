import assert from "node:assert/strict";
import { test } from "node:test";

import { startTeam } from "../../test-support/team.js";
import { waitUntil } from "../../test-support/wait-until.js";
import { joinProject } from "./project-actions.js";
import { createInvite } from "./team-actions.js";

test("the project arrives when the response to a join is lost", async (t) => {
  const team = await startTeam(t);
  const invitee = await team.addDevice();
  await invitee.signUp();
  const inviteId = await createInvite(team.admin.workspace, {
    projectId: team.projectId,
    email: invitee.account.email,
    role: "editor",
  });
  await team.admin.syncNow();
  team.faults.enable("lostResponse", { route: "POST /invites/accept" });

  await assert.rejects(joinProject(invitee.workspace, team.admin.project.invites.get(inviteId)));

  await waitUntil(() => invitee.project?.role === "editor");
});
