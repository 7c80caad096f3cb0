import { hasPermission } from "../../../domain/permissions.js";
import { ListRow } from "../../components/ListRow.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { Section } from "../../components/Section.jsx";
import { useProjectsById } from "../../stores/hooks.js";
import { openPath } from "../shared/navigation.js";
import { sortByName } from "../shared/sort-by-name.js";
import { describeProjectState } from "./project-options.js";

/** The projects that the user administers, and the copies of projects that the user has left. */
export function ManagedProjects() {
  const projects = sortByName(Object.values(useProjectsById()), "name").filter(
    ({ role }) => role === null || hasPermission(role, "project.update"),
  );
  if (projects.length === 0) return null;

  return (
    <Section title="Manage projects">
      <RowGroup>
        {projects.map((project) => (
          <ListRow
            key={project.id}
            title={project.name}
            subtitle={describeProjectState(project)}
            onPress={() => openPath(`/settings/${project.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
