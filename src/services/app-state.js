import { AppState } from "react-native";

/** Tells whether the app is in the foreground. */
export const appState = {
  /** Calls `listener(isActive)` on each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    let wasActive = AppState.currentState === "active";
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS passes through "inactive" on its way to "background".
      const isActive = state === "active";
      if (isActive === wasActive) return;
      wasActive = isActive;
      listener(isActive);
    });
    return () => subscription.remove();
  },
};
