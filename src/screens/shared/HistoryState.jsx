import { Banner } from "../../components/Banner.jsx";
import { LoadingState } from "../../components/LoadingState.jsx";
import { useProject, useWorkspace } from "../../stores/hooks.js";

/** Shows `children` once the project's stored events are in memory, and the wait until then. */
export function HistoryState({ children = null }) {
  const { projectStore } = useWorkspace();
  const project = useProject();

  if (project.historyState === "loaded") return children;
  if (project.historyState !== "failed") return <LoadingState message="Loading history…" />;
  return (
    <Banner
      tone="red"
      message="Couldn't read the history on this phone."
      actionLabel="Try again"
      onAction={() => projectStore.loadHistory(project.id)}
    />
  );
}
