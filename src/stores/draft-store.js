import { createStore } from "zustand/vanilla";

import { ValidationError } from "../../domain/validation.js";
import { createDraftStorage } from "../storage/draft-storage.js";
import { ignoreStorageError, StorageError } from "../storage/storage-error.js";
import { removeUnsentPhotoFiles } from "../storage/unsent-photos.js";
import { createDraftPhotoActions } from "./draft-photos.js";

/**
 * @typedef {object} Draft
 * @property {string} key The route of its form.
 * @property {string} [title] The title of its form.
 * @property {{ occurredAt: string, fix: object | null }} [origin] When and where it was filled in.
 * @property {string} id
 * @property {object} values Only the fields that the user changed.
 * @property {object[]} photos
 * @property {number} awaitedPhotoCount Above 0 while the camera or the library is open.
 * @property {boolean} isOpen Whether its form was on screen. An open draft returns after a restart.
 */

/** Returns whether a draft holds anything that the user entered. */
export function hasDraftContent(draft) {
  return draft !== undefined && (Object.keys(draft.values).length > 0 || draft.photos.length > 0);
}

// The app can end between a save and the removal of its draft. The queue then owns the photos.
async function loadUnsavedDrafts(storage, queue) {
  const savedIds = new Set(queue.getEntries().map((entry) => entry.draftId));
  const drafts = await storage.readDrafts();
  for (const draft of drafts.filter(({ id }) => savedIds.has(id)))
    await storage.removeDraft(draft.key).catch(ignoreStorageError);
  return drafts.filter((draft) => !savedIds.has(draft.id));
}

/** Opens the store of unfinished forms: `{ drafts, hasWriteFailed }`, with drafts by key. */
export async function openDraftStore({ userStorage, services, directory, queue, preferences }) {
  const storage = createDraftStorage({ userStorage });
  const storedDrafts = await loadUnsavedDrafts(storage, queue);
  const store = createStore(() => ({
    drafts: Object.fromEntries(storedDrafts.map((draft) => [draft.key, draft])),
    hasWriteFailed: false,
  }));

  function getDraft(key) {
    return store.getState().drafts[key];
  }

  function putDraft(draft) {
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.key]: draft } }));
  }

  function ensureDraft(key) {
    if (!getDraft(key))
      putDraft({
        key,
        id: services.random.createId(),
        values: {},
        photos: [],
        awaitedPhotoCount: 0,
        isOpen: true,
      });
  }

  /** Resolves to whether the draft was stored. The form keeps its content either way. */
  async function updateDraft(key, getFields) {
    const previous = getDraft(key);
    if (!previous) return false;

    putDraft({ ...previous, ...getFields(previous) });
    const isStored = await storage.writeDraft(getDraft(key)).then(
      () => true,
      () => false,
    );
    store.setState({ hasWriteFailed: !isStored });
    return isStored;
  }

  async function removeDraft(key) {
    const { [key]: removedDraft, ...drafts } = store.getState().drafts;
    store.setState({ drafts });
    await storage.removeDraft(key);
  }

  const photoActions = createDraftPhotoActions({
    services,
    directory,
    preferences,
    getDraft,
    updateDraft,
  });
  for (const draft of storedDrafts)
    await photoActions.resumePhotos(draft).catch(ignoreStorageError);

  return {
    ...store,
    getDraft,
    retryFailedWrites: storage.retryFailedWrites,
    removePhoto: photoActions.removePhoto,
    retryPhoto: photoActions.retryPhoto,
    /** Returns the drafts that hold anything. */
    listDrafts: () => Object.values(store.getState().drafts).filter(hasDraftContent),

    /** Stores any of `isOpen`, `title` and `origin`. */
    describeDraft: (key, fields) => updateDraft(key, () => fields),

    /** Leaves a draft for later. Rejects if it would not survive a restart. */
    async keepDraft(key) {
      const isStored = await updateDraft(key, () => ({ isOpen: false }));
      if (!isStored) throw new StorageError(`write draft ${key}`);
    },

    setValues(key, changedValues) {
      ensureDraft(key);
      return updateDraft(key, ({ values }) => ({ values: { ...values, ...changedValues } }));
    },

    addPhotos(key, options) {
      ensureDraft(key);
      return photoActions.addPhotos(key, options);
    },

    async discardDraft(key) {
      const photos = getDraft(key)?.photos ?? [];
      await removeDraft(key);
      await removeUnsentPhotoFiles(services.files, photos);
    },

    /** Waits for the draft's photos, calls `saveDraft(draft)`, and removes the draft on success. */
    async submitDraft(key, saveDraft) {
      ensureDraft(key);
      await photoActions.waitForPhotos();
      const draft = getDraft(key);
      if (draft.photos.some((photo) => photo.status !== "ready")) {
        throw new ValidationError({ photoIds: "Try the marked photo again, or remove it" });
      }

      const result = await saveDraft(draft);
      await removeDraft(key).catch(ignoreStorageError);
      return result;
    },
  };
}
