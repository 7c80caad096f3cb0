import { renderApp, restartApp, startTeam } from "../../test-support/app/render-app.jsx";
import { expectText, pressControls, typeText } from "../../test-support/app/user-actions.js";

async function signInOnFreshInstall() {
  const team = await startTeam();
  const firstDevice = await team.addDevice();
  await firstDevice.signUp();
  await renderApp(await team.addDevice());

  await typeText("Email", firstDevice.account.email);
  await typeText("Password", firstDevice.account.password);
  await pressControls("Sign in");
}

test("acceptance 1: signing in on a fresh install shows the Projects empty state", async () => {
  await signInOnFreshInstall();
  await expectText("No projects yet — create one or ask for an invite");
});

test("acceptance 1: the device appears in Settings after signing in", async () => {
  await signInOnFreshInstall();
  await pressControls("Settings");
  await expectText("This device");
});

test("a first sign-in while offline asks for a connection", async () => {
  const device = await (await startTeam()).addDevice();
  device.goOffline();
  await renderApp(device);
  await expectText("Connect once to sign in");
});

test("a cached session opens Projects while offline", async () => {
  const { admin } = await startTeam();
  await renderApp(admin);
  admin.goOffline();

  await restartApp(admin);

  await expectText("Rimu Ridge");
});

test("a wrong password gets a message", async () => {
  const team = await startTeam();
  await renderApp(await team.addDevice());

  await typeText("Email", team.admin.account.email);
  await typeText("Password", "not the password");
  await pressControls("Sign in");

  await expectText(/email and password don't match/);
});

test("creating an account signs it in", async () => {
  await renderApp(await (await startTeam()).addDevice());

  await pressControls("New here? Create an account");
  await typeText("Your name", "Field worker A");
  await typeText("Email", " Crew@Example.org ");
  await typeText("Password", "ten characters or more");
  await pressControls("Create account");

  await expectText("Projects");
});

test("a project can be created offline", async () => {
  const { admin } = await startTeam();
  admin.goOffline();
  await renderApp(admin);

  await pressControls("New project");
  await typeText("Project name", "Pine Block 14");
  await pressControls("Create project");

  await expectText("No assets yet");
});
