import { Redirect } from "expo-router";

import { usePermission, useProject } from "../../stores/hooks.js";
import { getProjectPath } from "../paths.js";

/** Returns a route component that sends a user whose role lacks `action` to the Assets tab. */
export function withPermission(action, ScreenComponent) {
  return function PermittedScreen() {
    const project = useProject();
    return usePermission(action) ? (
      <ScreenComponent />
    ) : (
      <Redirect href={getProjectPath(project.id)} />
    );
  };
}
