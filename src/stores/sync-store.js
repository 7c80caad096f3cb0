import { createStore } from "zustand/vanilla";

import { compareTimestamps } from "../../domain/time.js";
import { ignoreStorageError } from "../storage/storage-error.js";

const NOTICE_PREFIX = "notices/";

/** Opens the store of connectivity, the last cycle's result, and notices that await dismissal. */
export async function openSyncStore({ userStorage }) {
  const lastSyncAt = await userStorage.readValue("lastSyncAt");
  const storedNotices = await userStorage.readValuesByPrefix(NOTICE_PREFIX);

  const store = createStore(() => ({
    isConnected: true,
    isRunning: false,
    /** Null until a cycle ends, then "ok", "unreachable", "storage" or "unexpected". */
    cycleResult: null,
    lastSyncAt,
    /** The phone's clock minus the server's. */
    clockOffsetMs: 0,
    uploadingPhotoId: null,
    uploadedPhotoCount: 0,
    notices: storedNotices.sort((first, second) => compareTimestamps(first.at, second.at)),
  }));

  function listOtherNotices(noticeId) {
    return store.getState().notices.filter((notice) => notice.id !== noticeId);
  }

  return {
    ...store,

    async recordSuccess(serverTime) {
      await userStorage.writeValue("lastSyncAt", serverTime);
      store.setState({ cycleResult: "ok", lastSyncAt: serverTime });
    },

    /** A notice that cannot be stored still shows until the app closes. */
    async addNotice(notice) {
      await userStorage.writeValue(NOTICE_PREFIX + notice.id, notice).catch(ignoreStorageError);
      store.setState({ notices: [...listOtherNotices(notice.id), notice] });
    },

    async dismissNotice(noticeId) {
      if (!store.getState().notices.some((notice) => notice.id === noticeId)) return;
      store.setState({ notices: listOtherNotices(noticeId) });
      await userStorage.removeValues([NOTICE_PREFIX + noticeId]);
    },
  };
}
