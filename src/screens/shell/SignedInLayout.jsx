import { Stack } from "expo-router";

import { useSession, WorkspaceContext } from "../../stores/hooks.js";
import { STACK_OPTIONS } from "./stack-options.js";

/** Provides the workspace, and unmounts its children as soon as the user is signed out. */
export function WorkspaceProvider({ children }) {
  const workspace = useSession((state) => state.workspace);
  return workspace && <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}

/** The stack of every screen that needs a signed-in user. */
export function SignedInLayout() {
  return (
    <WorkspaceProvider>
      <Stack screenOptions={STACK_OPTIONS} />
    </WorkspaceProvider>
  );
}
