import * as accounts from "./account-actions.js";
import * as faults from "./fault-actions.js";
import * as forms from "./form-actions.js";
import * as records from "./record-actions.js";

function repeatByWeight(weightedActions) {
  return weightedActions.flatMap(([weight, action]) => Array(weight).fill(action));
}

const PHONE_ACTIONS = repeatByWeight([
  [8, faults.scheduleKill],
  [2, faults.interruptLaunch],
  [2, faults.fillDisk],
  [14, faults.freeDisk],
  [1, faults.resetAsyncStorage],
  [6, faults.changeConnectivity],
  [3, faults.changeClock],
]);

/** The further actions of each session status. */
const USER_ACTIONS = {
  signedOut: repeatByWeight([[100, accounts.signIn]]),
  revoked: repeatByWeight([[100, accounts.signOutRevokedDevice]]),
  signedIn: repeatByWeight([
    [30, faults.deliverRequests],
    [30, forms.saveNewForm],
    [4, forms.fillForm],
    [5, forms.saveDraft],
    [5, forms.discardDraft],
    [6, records.logCheck],
    [3, records.voidRandomEvent],
    [3, records.removePhoto],
    [6, records.assignAsset],
    [6, records.editAssignment],
    [1, records.addProject],
    [1, records.renameProject],
    [5, records.changeMembership],
    [3, accounts.joinProject],
    [1, accounts.signOut],
    [1, accounts.expireSessions],
    [1, accounts.revokeDevice],
    [3, accounts.removeReadOnlyCopy],
    [2, accounts.pressRetry],
    [1, accounts.clearRandomWarning],
  ]),
};

/** Returns the next action of a device, as a function of the step's context. */
export function pickAction({ random, device }) {
  return random.pickItem([...PHONE_ACTIONS, ...USER_ACTIONS[device.session.getState().status]]);
}
