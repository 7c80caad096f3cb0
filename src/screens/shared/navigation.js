import { router } from "expo-router";

/** Goes back, or to Projects from a screen that was opened by a link. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Opens a screen. Unlike `router.push`, a double tap does not open it twice. */
export function openPath(path) {
  router.navigate(path);
}

/**
 * Goes back to `path`. If it is not in the stack, as under a restored draft, it replaces the
 * screen.
 */
export function returnToPath(path) {
  router.dismissTo(path);
}
