/**
 * @typedef {object} Save A save that the app confirmed to its user.
 * @property {object} device
 * @property {string} userId
 * @property {object} write The push item.
 * @property {object} fields What the user entered.
 * @property {{ id: string, bytes: Buffer }[]} photos
 * @property {boolean} hasFilledDisk The disk became full before the save was confirmed.
 * @property {boolean} isCopyRemoved The phone's downloaded records were deleted afterwards.
 */

/** Creates the record of what users were promised, kept apart from the storage under test. */
export function createLedger() {
  /** @type {Save[]} */
  const saves = [];
  /** The writes and photos that a user chose to discard or remove. */
  const discardedIds = new Set();
  let textCount = 0;

  return {
    saves,
    discardedIds,

    /** Returns a text that no other save contains, by which a duplicate is recognized. */
    createUniqueText() {
      textCount += 1;
      return `Kōrero #${textCount}`;
    },

    /** Calls `runSave`, and records the save if that resolves. */
    async recordSave(device, { fields = {}, draft }, runSave) {
      const { workspace, phone } = device;
      const photos = (draft?.photos ?? []).map(({ id, localUri }) => ({
        id,
        bytes: phone.fileSystem.readBytes(localUri),
      }));
      await runSave(workspace);
      saves.push({
        device,
        userId: workspace.user.id,
        write: workspace.queue.getEntries().at(-1).write,
        fields,
        photos,
        hasFilledDisk: phone.disk.isFull,
        isCopyRemoved: false,
      });
    },

    /** Returns the saves of the device's current user on that device, except discarded ones. */
    listKeptSaves(device) {
      return saves.filter(
        (save) =>
          save.device === device &&
          save.userId === device.workspace.user.id &&
          !discardedIds.has(save.write.id),
      );
    },
  };
}

/** Returns the result of `createUniqueText` that a payload contains, or undefined. */
export function findUniqueText(payload) {
  return JSON.stringify(payload).match(/Kōrero #\d+/)?.[0];
}

/**
 * Returns whether a write removed a photo before its upload, in which case the server logs nothing.
 */
export function isCancelledUpload({ entity, payload }, tables) {
  return entity === "photo" && !tables.photos.has(payload.id);
}
