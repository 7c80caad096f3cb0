// Forms that persist as drafts. Filling and submitting are separate steps, so any fault can come
// between them, and a draft that returns after a restart is submitted like any other.

import { createAsset, updateAsset } from "../../src/stores/asset-actions.js";
import { createEvent, editEventNotes } from "../../src/stores/event-actions.js";
import { createJpeg } from "../../test-support/fakes/camera.js";
import { pickProject, pickRecord } from "./pick-record.js";

// Few enough that two devices often choose the same code.
const CODE_COUNT = 30;

function pickCode(random) {
  return `T${random.getInteger(1, CODE_COUNT)}`;
}

function pickPosition(random) {
  return { lat: random.getInteger(-46, -35), lng: random.getInteger(167, 178) };
}

/** `getValues` returns undefined when the project has no record for the form to work on. */
const FORMS = {
  "/new-asset": {
    hasPhotos: true,
    getValues: ({ random }) => ({ type: "trap", code: pickCode(random), ...pickPosition(random) }),
    saveForm: (workspace, { projectId, ...fields }, draft) =>
      createAsset(workspace, { projectId, fields, draft }),
  },
  "/edit-asset": {
    hasPhotos: true,
    getValues({ random }, project) {
      const asset = pickRecord(random, project.assets.list());
      const status = random.pickItem(["active", "retired"]);
      const fields = random.pickItem([
        { code: pickCode(random) },
        { status },
        pickPosition(random),
      ]);
      return asset && { id: asset.id, ...fields };
    },
    saveForm: (workspace, { projectId, id, ...fields }, draft) =>
      updateAsset(workspace, { projectId, id, fields, draft }),
  },
  "/log-catch": {
    hasPhotos: true,
    getValues({ random }, project) {
      const asset = pickRecord(random, project.assets.list());
      const count = random.getInteger(1, 9);
      return asset && { assetId: asset.id, kind: "catch", species: "Rat", count };
    },
    saveForm: (workspace, { projectId, ...fields }, draft) =>
      createEvent(workspace, { projectId, fields, draft }),
  },
  "/edit-notes": {
    hasPhotos: false,
    getValues({ random, device }, project) {
      const events = project.events
        .list()
        .filter(({ userId }) => userId === device.workspace.user.id);
      const event = pickRecord(random, events);
      return event && { id: event.id };
    },
    saveForm: (workspace, values, draft) => editEventNotes(workspace, { ...values, draft }),
  },
};

async function attachPhotos({ random, device }, key, photoCount) {
  const photos = [];
  for (let index = 0; index < photoCount; index += 1) {
    const [r, g, b] = [0, 1, 2].map(() => random.getInteger(0, 255));
    photos.push({ bytes: await createJpeg({ color: { r, g, b } }) });
  }
  device.phone.camera.selectPhotos(photos);
  await device.workspace.drafts.addPhotos(key, { source: "library", limit: photoCount });
}

async function submitForm({ ledger, device }, key) {
  const { drafts } = device.workspace;
  // A form cannot open while its project is not on the phone.
  if (!device.getProject(drafts.getDraft(key).values.projectId)) return;
  await drafts.submitDraft(key, (draft) =>
    ledger.recordSave(device, { fields: draft.values, draft }, (workspace) =>
      FORMS[key].saveForm(workspace, draft.values, draft),
    ),
  );
}

function pickDraftKey({ random, device }) {
  return random.pickItem(Object.keys(FORMS).filter(device.workspace.drafts.getDraft));
}

/** Fills a form and leaves it as a draft. Resolves to its key, or undefined if none could open. */
export async function fillForm(context) {
  const { random, ledger, device } = context;
  const { drafts } = device.workspace;
  const key = random.pickItem(Object.keys(FORMS));
  if (drafts.getDraft(key)) return key;

  const project = pickProject(context, "event.create");
  const values = project && FORMS[key].getValues(context, project);
  if (!values) return undefined;

  const notes = ledger.createUniqueText();
  await drafts.setValues(key, { ...values, projectId: project.id, notes });
  const photoCount = FORMS[key].hasPhotos ? random.pickItem([0, 0, 1, 2]) : 0;
  if (photoCount > 0) await attachPhotos(context, key, photoCount);
  return key;
}

/** Fills a form and saves it at once. */
export async function saveNewForm(context) {
  const key = await fillForm(context);
  if (key) await submitForm(context, key);
}

/** Saves a draft that an earlier step or an earlier launch left. */
export async function saveDraft(context) {
  const key = pickDraftKey(context);
  if (key) await submitForm(context, key);
}

/** Discards a draft with its photos. */
export async function discardDraft(context) {
  const key = pickDraftKey(context);
  if (key) await context.device.workspace.drafts.discardDraft(key);
}
