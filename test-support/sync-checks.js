/** Returns the codes of a device's sync warnings. */
export function listWarningCodes(device) {
  return device.getSyncStatus().warnings.map((warning) => warning.code);
}

/** Resolves to the project as a new member downloads it from the server. */
export async function downloadProject(team) {
  return (await team.addMember("viewer")).project;
}
