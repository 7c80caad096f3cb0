import { useRef, useState } from "react";

import { ValidationError } from "../../../domain/validation.js";
import { useServices } from "../../stores/hooks.js";
import { getErrorMessage } from "./error-messages.js";

const IDLE_STATE = { isSubmitting: false, fieldErrors: {}, errorMessage: null };

/**
 * Runs a button's asynchronous action and keeps its errors. A press during the action is ignored.
 *
 * @param {Function} action
 * @param {object} [messagesByCode] Messages that replace the default for an ApiError code.
 */
export function useSubmit(action, messagesByCode = {}) {
  const { haptics } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  // State alone would let two presses in one frame both pass.
  const isRunningRef = useRef(false);

  async function submitAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ ...IDLE_STATE, isSubmitting: true });
    try {
      await action(...parameters);
      setState(IDLE_STATE);
    } catch (error) {
      haptics.notifyError();
      if (error instanceof ValidationError)
        setState({ ...IDLE_STATE, fieldErrors: error.fieldErrors });
      else
        setState({
          ...IDLE_STATE,
          errorMessage: messagesByCode[error.code] ?? getErrorMessage(error),
        });
    } finally {
      isRunningRef.current = false;
    }
  }

  /** Removes the errors of the fields named by the keys of `changedValues`. */
  function clearFieldErrors(changedValues) {
    const remainingErrors = Object.entries(state.fieldErrors).filter(
      ([field]) => !(field in changedValues),
    );
    setState((current) => ({ ...current, fieldErrors: Object.fromEntries(remainingErrors) }));
  }

  return { ...state, submit: submitAction, clearFieldErrors };
}
