/** Stores one user's drafts by key, and remembers each change that could not be stored. */
export function createDraftStorage({ userStorage }) {
  const storage = userStorage.withPrefix("drafts");
  /** The latest draft of each key whose stored value may differ, or null for a removed draft. */
  const unstoredDrafts = new Map();

  async function storeDraft(key, draft) {
    unstoredDrafts.set(key, draft);
    await (draft ? storage.writeValue(key, draft) : storage.removeValues([key]));
    if (unstoredDrafts.get(key) === draft) unstoredDrafts.delete(key);
  }

  return {
    readDrafts: () => storage.readValuesByPrefix(""),
    writeDraft: (draft) => storeDraft(draft.key, draft),
    removeDraft: (key) => storeDraft(key, null),

    /** Repeats the writes and removals that failed. Rejects if one fails again. */
    async retryFailedWrites() {
      await Promise.all([...unstoredDrafts].map(([key, draft]) => storeDraft(key, draft)));
    },
  };
}
