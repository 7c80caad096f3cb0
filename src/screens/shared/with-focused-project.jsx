import { memo } from "react";

import { ProjectContext, useProject } from "../../stores/hooks.js";
import { useFocusedValue } from "./use-focused-value.js";

/** Returns a route component that receives changes to its project only while it is focused. */
export function withFocusedProject(ScreenComponent) {
  const MemoizedScreen = memo(ScreenComponent);

  return function FocusedProjectScreen() {
    return (
      <ProjectContext value={useFocusedValue(useProject())}>
        <MemoizedScreen />
      </ProjectContext>
    );
  };
}
