import { useLocalSearchParams } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";

import { hasPermission } from "../../../domain/permissions.js";
import { Card } from "../../components/Card.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { ListRow } from "../../components/ListRow.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { Text } from "../../components/Text.jsx";
import { colors } from "../../components/theme.js";
import { useProjectsById, useWorkspace } from "../../stores/hooks.js";
import { updateProject } from "../../stores/project-actions.js";
import { ProjectNameSheet } from "../projects/ProjectNameSheet.jsx";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { Screen } from "../shared/Screen.jsx";
import { describeProjectState, listProjectOptions } from "./project-options.js";

function ProjectOptions({ project }) {
  const workspace = useWorkspace();
  const [isRenaming, setIsRenaming] = useState(false);
  const [option, setOption] = useState(null);

  return (
    <>
      <Card>
        <Text variant="heading">{project.name}</Text>
        <Text color={project.deletionRequestedAt ? colors.overdue : colors.secondaryText}>
          {describeProjectState(project)}
        </Text>
      </Card>
      <RowGroup>
        {hasPermission(project.role, "project.update") && (
          <ListRow title="Rename project" onPress={() => setIsRenaming(true)} />
        )}
        {listProjectOptions(workspace, project).map((candidate) => (
          <ListRow
            key={candidate.label}
            title={candidate.label}
            subtitle={candidate.description}
            onPress={() => setOption(candidate)}
          />
        ))}
      </RowGroup>
      {isRenaming && (
        <ProjectNameSheet
          title="Rename project"
          submitLabel="Save name"
          initialName={project.name}
          onSave={(fields) => updateProject(workspace, { id: project.id, fields })}
          onClose={() => setIsRenaming(false)}
        />
      )}
      {option && (
        <ConfirmSheet
          title={project.name}
          message={option.description}
          confirmLabel={option.label}
          cancelLabel="Not now"
          isDestructive={option.isDestructive}
          onConfirm={option.runAction}
          onClose={() => setOption(null)}
        />
      )}
    </>
  );
}

/** Renames, archives, restores or deletes one project. */
export function ProjectSettingsScreen() {
  const project = useProjectsById()[useLocalSearchParams().projectId];
  return (
    <Screen title="Manage project">
      {project ? (
        <ProjectOptions project={project} />
      ) : (
        <EmptyState icon={CircleCheck} title="This project is no longer on this phone" />
      )}
    </Screen>
  );
}
