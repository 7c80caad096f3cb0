import { useMemo } from "react";

import { showToast } from "../../components/ToastHost.jsx";
import { useServices } from "../../stores/hooks.js";
import { getErrorMessage } from "./error-messages.js";

/** Returns functions that report the result of an action with a haptic and a toast. */
export function useFeedback() {
  const { haptics } = useServices();
  return useMemo(
    () => ({
      /** @param {{ label: string, onPress: Function }} [action] */
      showSuccess(message, action) {
        haptics.notifySuccess();
        showToast({ message, action });
      },

      showError(error) {
        haptics.notifyError();
        showToast({ message: getErrorMessage(error), isError: true });
      },
    }),
    [haptics],
  );
}
