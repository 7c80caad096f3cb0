/** Creates the in-memory counterparts of the backend's account and device repositories. */
export function createMemoryAccountRepositories() {
  const usersById = new Map();
  const sessionsByTokenHash = new Map();
  const devicesById = new Map();

  const findUser = (email) => [...usersById.values()].find((user) => user.email === email);
  const isDeviceRevoked = (session) => devicesById.get(session.deviceId)?.revoked ?? false;
  const listUserDevices = (userId) =>
    [...devicesById.values()].filter((device) => device.userId === userId);

  const accounts = {
    async createUser(user) {
      if (findUser(user.email)) return false;
      usersById.set(user.id, user);
      return true;
    },

    findUser: async (email) => findUser(email),

    async setPassword({ userId, passwordHash, keptTokenHash }) {
      usersById.set(userId, { ...usersById.get(userId), passwordHash });
      for (const [tokenHash, session] of sessionsByTokenHash) {
        const isKept = tokenHash === keptTokenHash || isDeviceRevoked(session);
        if (session.userId === userId && !isKept) sessionsByTokenHash.delete(tokenHash);
      }
    },

    async createSession(session) {
      sessionsByTokenHash.set(session.tokenHash, { ...session, deviceId: null });
    },

    async findSession(tokenHash) {
      if (!sessionsByTokenHash.has(tokenHash)) return undefined;
      const { userId, ...session } = sessionsByTokenHash.get(tokenHash);
      const { id, email, displayName } = usersById.get(userId);
      const user = { id, email, displayName };
      return { ...session, user, isDeviceRevoked: isDeviceRevoked(session) };
    },

    async recordSessionUse({ tokenHash, usedAt }) {
      const session = sessionsByTokenHash.get(tokenHash);
      if (session) session.lastUsedAt = usedAt;
      if (session?.deviceId) devicesById.get(session.deviceId).lastSeenAt = usedAt;
    },

    async deleteSession(tokenHash) {
      sessionsByTokenHash.delete(tokenHash);
    },
  };

  const devices = {
    async registerDevice(registration) {
      const { userId, installationId, platform, appVersion, registeredAt } = registration;
      const device = listUserDevices(userId).find(
        (candidate) => candidate.installationId === installationId && !candidate.revoked,
      ) ?? { ...registration, revoked: false };
      devicesById.set(device.id, { ...device, platform, appVersion, lastSeenAt: registeredAt });
      return device.id;
    },

    async bindSession({ tokenHash, deviceId }) {
      const session = sessionsByTokenHash.get(tokenHash);
      if (session) session.deviceId ??= deviceId;
      return session?.deviceId;
    },

    listDevices: async (ownerId) =>
      listUserDevices(ownerId).map(({ userId, installationId, ...device }) => device),

    async revokeDevice({ userId, deviceId }) {
      const device = devicesById.get(deviceId);
      if (device?.userId !== userId) return false;
      device.revoked = true;
      return true;
    },
  };

  return { accounts, devices };
}
