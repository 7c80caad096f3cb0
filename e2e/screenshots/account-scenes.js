import { attachDemoPhotos } from "./recording-scenes.js";

export const ACCOUNT_SCENES = {
  "first use": {
    async runScene({ context, captureScreen, pressControls, typeText, waitForText }) {
      await waitForText("TrapTally");
      await captureScreen("sign-in");
      await context.setOffline(true);
      await captureScreen("sign-in-offline");
      await context.setOffline(false);

      await pressControls("New here? Create an account", "Create account");
      await captureScreen("sign-up-errors");
      await typeText("Your name", "New manager");
      await typeText("Email", "new@example.org");
      await typeText("Password", "a long password");
      await pressControls("Create account");
      await waitForText(/No projects yet/);
      await captureScreen("projects-empty");

      await pressControls("Join with code");
      await typeText("Invite code", "ABCDE-12345");
      await pressControls("Join project");
      await captureScreen("project-join-error");
      await pressControls("Close sheet", "New project");
      await typeText("Project name", "Pine Block 14");
      await captureScreen("project-new");
      await pressControls("Create project");
      await captureScreen("map-empty");
      for (const name of ["List", "Work", "Activity", "Reports", "Team"]) {
        await pressControls(name);
        await captureScreen(`${name.toLowerCase()}-empty`);
      }
    },
  },

  settings: {
    account: "manager",
    async runScene({ context, captureScreen, getControl, pressControls }) {
      await pressControls("Settings");
      await captureScreen("settings");
      await pressControls("Change password", "Save password");
      await captureScreen("settings-password");
      await pressControls("Close sheet");
      await getControl("Sign out").scrollIntoViewIfNeeded();
      await captureScreen("settings-end");

      await context.setOffline(true);
      await pressControls(
        /^Rimu Ridge/,
        /^Archive project,/,
        "Archive project",
        /^Request permanent deletion,/,
        "Request permanent deletion",
      );
      await captureScreen("project-settings");
      await pressControls("Back", "Back", "Settings");
      await captureScreen("settings-offline");
      await pressControls("Sign out");
      await captureScreen("sign-out-warning");
    },
  },

  "unreadable storage": {
    async runScene({ context, captureScreen, launchApp, waitForText }) {
      await context.addInitScript(() => delete IDBObjectStore.prototype.get);
      await launchApp();
      await waitForText("Couldn't open your records");
      await captureScreen("load-failure");
    },
  },

  "lost access": {
    account: "workerA",
    async runScene(phone, { faults, pushWrite, sessions }) {
      const { context, captureScreen, pressControls, waitForText } = phone;
      await phone.openAsset("RR-13", "log");
      await context.setOffline(true);
      await attachDemoPhotos(phone);
      await pressControls("Save check");
      await pushWrite("membership.remove", { id: sessions.workerA.user.id });
      await context.setOffline(false);
      await pressControls(/Permission revoked/);
      await captureScreen("sync-permission-revoked");

      faults.enable("deviceRevoked");
      await phone.launchApp();
      await waitForText("Device revoked");
      await captureScreen("device-revoked");
      await pressControls("Sign out", "Sign out now");
      await captureScreen("sign-in-waiting-work");
    },
  },
};
