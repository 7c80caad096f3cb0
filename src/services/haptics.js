import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

/** A device that cannot vibrate must not fail the action that asked for feedback. */
function ignoreFailure(promise) {
  promise.catch(() => {});
}

/** Vibration feedback. The functions return at once and never throw. */
export const haptics = {
  notifySuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  notifyError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
  notifySelection: () => ignoreFailure(selectionAsync()),
};
