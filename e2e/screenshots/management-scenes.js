import { readFile } from "node:fs/promises";
import path from "node:path";

// The browser's printing stand-in shares the HTML, which Chromium then prints.
async function printProofOfWork({ context, page, pressControls, outputDirectory }) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressControls("Proof of work"),
  ]);
  const printPage = await context.newPage();
  await printPage.setContent(await readFile(await download.path(), "utf8"));
  await printPage.pdf({
    path: path.join(outputDirectory, "proof-of-work.pdf"),
    preferCSSPageSize: true,
  });
  await printPage.close();
}

export const MANAGEMENT_SCENES = {
  "work a line": {
    account: "workerA",
    async runScene({ captureScreen, pressControls }) {
      await pressControls(/^Rimu Ridge/, "Work");
      await captureScreen("work");
      await pressControls("Start");
      await captureScreen("run");
      await pressControls("Empty, rebaited");
      await captureScreen("run-next");
      await pressControls("Empty");
      await captureScreen("run-far");
      await pressControls("Save anyway", ...Array(5).fill("Skip"));
      await captureScreen("run-end");
      await pressControls("Finish", "Activity");
      await captureScreen("activity");
      await pressControls("Log activity", "2 h");
      await captureScreen("activity-log");
    },
  },

  "assign work": {
    account: "manager",
    async runScene({ captureScreen, pressControls }) {
      await pressControls(/^Rimu Ridge/, "Work");
      await captureScreen("work-everyone");
      await pressControls(/^Ridge line/);
      await captureScreen("assignment");
      await pressControls("Map");
      await captureScreen("assignment-map");
      await pressControls("Back", "Assign", "Choose assets", "All overdue");
      await captureScreen("assignment-picker");
      await pressControls("Map");
      await captureScreen("assignment-picker-map");
      await pressControls(/^Done/, "Assign work");
      await captureScreen("assignment-form");
    },
  },

  "report and audit": {
    account: "client",
    async runScene(phone, { findAsset, pushWrite }) {
      const { context, captureScreen, getControl, pressControls } = phone;
      await pressControls(/^Rimu Ridge/, "Reports");
      await captureScreen("reports");
      await printProofOfWork(phone);
      await pressControls(/^Period/);
      await captureScreen("reports-period");
      await pressControls("All time");
      await getControl(/^Full export/).scrollIntoViewIfNeeded();
      await captureScreen("reports-end");

      const { id, lat, lng } = findAsset("RR-13");
      await pushWrite("asset.update", {
        id,
        lat: lat + 0.0001,
        lng,
        notes: "Moved clear of the slip.",
      });
      await phone.openAsset("RR-13");
      await captureScreen("asset-detail-viewer");
      await pressControls("Change log");
      await captureScreen("change-log");
      await context.setOffline(true);
      await pressControls("Back", "Change log");
      await captureScreen("change-log-offline");
    },
  },

  "manage the team": {
    account: "manager",
    async runScene({ captureScreen, pressControls, typeText }) {
      await pressControls(/^Rimu Ridge/, "Team", "Invite");
      await typeText("Email", "crew@example.org");
      await captureScreen("team-invite");
      await pressControls("Create invite code");
      await captureScreen("team");
      await pressControls(/^Field worker A/);
      await captureScreen("team-member");
    },
  },
};
