import MapIcon from "lucide-react-native/icons/map";
import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";
import { useStore } from "zustand";

import { Button } from "../../components/Button.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { ButtonRow } from "../../components/ButtonRow.jsx";
import { IconButton } from "../../components/IconButton.jsx";
import { LoadingState } from "../../components/LoadingState.jsx";
import { Text } from "../../components/Text.jsx";
import { useNowMs, useProjectsById, useWorkspace } from "../../stores/hooks.js";
import { createProject } from "../../stores/project-actions.js";
import { getProjectPath } from "../paths.js";
import { formatCount } from "../shared/format.js";
import { openPath } from "../shared/navigation.js";
import { Screen } from "../shared/Screen.jsx";
import { sortByName } from "../shared/sort-by-name.js";
import { useFocusedValue } from "../shared/use-focused-value.js";
import { JoinSheet } from "./JoinSheet.jsx";
import { ProjectCard } from "./ProjectCard.jsx";
import { ProjectNameSheet } from "./ProjectNameSheet.jsx";
import { useScreenRestore } from "./use-screen-restore.js";

function NoProjects() {
  const isFirstSyncRunning = useStore(
    useWorkspace().syncStore,
    (state) => !state.lastSyncAt && state.cycleResult === null,
  );
  if (isFirstSyncRunning) return <LoadingState message="Looking for your projects…" />;
  return <EmptyState icon={MapIcon} title="No projects yet — create one or ask for an invite" />;
}

/** The user's projects. Archived projects are in Settings. */
export function ProjectsScreen() {
  const workspace = useWorkspace();
  const nowMs = useFocusedValue(useNowMs());
  const allProjects = sortByName(Object.values(useFocusedValue(useProjectsById())), "name");
  const projects = allProjects.filter((project) => !project.archived);
  const archivedCount = allProjects.length - projects.length;
  const [sheetName, setSheetName] = useState(null);
  useScreenRestore();

  async function handleCreate(values) {
    openPath(getProjectPath(await createProject(workspace, values)));
  }

  return (
    <Screen
      title="Projects"
      onBack={null}
      headerRight={
        <IconButton icon={Settings} label="Settings" onPress={() => openPath("/settings")} />
      }
      dock={
        <ButtonRow>
          <Button label="Join with code" variant="outline" onPress={() => setSheetName("join")} />
          <Button label="New project" icon={Plus} onPress={() => setSheetName("create")} />
        </ButtonRow>
      }
    >
      {projects.length === 0 && <NoProjects />}
      {projects.map((project) => (
        <ProjectCard key={project.id} project={project} nowMs={nowMs} />
      ))}
      {archivedCount > 0 && (
        <Text
          variant="caption"
          isCentered
        >{`${formatCount(archivedCount, "archived project is", "archived projects are")} hidden. Admins can restore in Settings.`}</Text>
      )}
      {sheetName === "create" && (
        <ProjectNameSheet
          title="New project"
          submitLabel="Create project"
          onSave={handleCreate}
          onClose={() => setSheetName(null)}
        />
      )}
      {sheetName === "join" && <JoinSheet onClose={() => setSheetName(null)} />}
    </Screen>
  );
}
