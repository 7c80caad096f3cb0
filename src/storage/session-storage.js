/** Stores the values that belong to the installation rather than to one user. */
export function createSessionStorage({ storage, random }) {
  return {
    /** Resolves to `{ token, user, deviceId, isRevoked }`, or null when signed out. */
    readSession: () => storage.readValue("session"),
    writeSession: (session) => storage.writeValue("session", session),
    removeSession: () => storage.removeValues(["session"]),

    /** Resolves to the last user's `{ email, counts }` of unsynced work at sign-out, or null. */
    readLastSignOut: () => storage.readValue("lastSignOut"),
    writeLastSignOut: (summary) => storage.writeValue("lastSignOut", summary),

    async getInstallationId() {
      const storedId = await storage.readValue("installationId");
      if (storedId) return storedId;

      const installationId = random.createId();
      await storage.writeValue("installationId", installationId);
      return installationId;
    },
  };
}
