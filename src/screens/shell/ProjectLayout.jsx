import { Redirect, Stack, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { ProjectContext, useProjectsById, useWorkspace } from "../../stores/hooks.js";
import { refreshMostUsedNames } from "../../stores/name-suggestions.js";
import { STACK_OPTIONS } from "./stack-options.js";

/** Provides the route's project to its screens, and loads its history behind the first one. */
export function ProjectLayout() {
  const { projectId } = useLocalSearchParams();
  const workspace = useWorkspace();
  const project = useProjectsById()[projectId];
  const { historyState, isDownloaded } = project ?? {};

  useEffect(() => {
    if (historyState === "unloaded") workspace.projectStore.loadHistory(projectId);
    if (historyState === "loaded" && isDownloaded) refreshMostUsedNames(workspace, projectId);
  }, [workspace, projectId, historyState, isDownloaded]);

  if (!project) return <Redirect href="/" />;
  return (
    <ProjectContext value={project}>
      <Stack screenOptions={STACK_OPTIONS} />
    </ProjectContext>
  );
}
