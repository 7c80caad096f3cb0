import { registerCors } from "../../dev/fake-api/app-options.js";
import { startTestBackend } from "../backend.js";
import { createTeam } from "../team.js";
import { launchBrowser, openBrowserPhone } from "./browser-phone.js";

/** Starts a team on PostgreSQL. `openPhone(device)` signs that device's user in, in Chromium. */
export async function startBrowserTeam(t) {
  const team = await createTeam({
    backend: await startTestBackend(undefined, { registerPlugins: registerCors }),
  });
  const browser = await launchBrowser();
  t.after(() => browser.close().finally(team.close));

  async function openPhone(device, options) {
    const phone = await openBrowserPhone(browser, { apiUrl: team.backend.url, ...options });
    await phone.signIn(device.account);
    await phone.pressControls(/^Rimu Ridge/);
    return phone;
  }

  return Object.assign(team, { openPhone });
}
