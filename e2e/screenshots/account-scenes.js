export const ACCOUNT_SCENES = {
  "first use": {
    async run({ context, captureScreen, pressControls, typeText, waitForText }) {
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

      await pressControls("New project");
      await typeText("Project name", "Pine Block 14");
      await captureScreen("project-new");
      await pressControls("Create project");
      await captureScreen("map-empty");
    },
  },
};
