import { useMemo, useState } from "react";

import { filterAssets } from "../../../domain/asset-queries.js";
import { listOpenAssignments } from "../../../domain/assignments.js";
import { SelectChip } from "../../components/SelectChip.jsx";
import { useProject } from "../../stores/hooks.js";
import { ASSET_TYPE_LABELS, toOptions } from "../shared/labels.js";
import { listAssigneeOptions } from "../shared/member-options.js";

const NO_FILTERS = { type: null, status: null, assigneeId: null };

export const TYPE_FILTER_OPTIONS = [
  { value: null, label: "All types" },
  ...toOptions(ASSET_TYPE_LABELS),
];

const STATUS_OPTIONS = [
  { value: null, label: "All in use" },
  ...toOptions({
    overdue: "Overdue",
    upToDate: "Up to date",
    retired: "Retired",
    any: "In use and retired",
  }),
];

/** Returns the project's `assets` that pass the filters, and the `filterChips` that set them. */
export function useAssetFilters({ nowMs, isRaised }) {
  const project = useProject();
  const [filters, setFilters] = useState(NO_FILTERS);
  const { type, status, assigneeId } = filters;
  const { assets: assetTable, assignments } = project;
  // Only a status filter depends on the time, so the other results keep their identity.
  const filterTimeMs = status && nowMs;
  const assets = useMemo(() => {
    const assetIds =
      assigneeId &&
      new Set(
        listOpenAssignments({ assignments, assets: assetTable }, assigneeId).flatMap(
          (assignment) => assignment.assetIds,
        ),
      );
    return filterAssets(assetTable.list(), { type, status, assetIds, nowMs: filterTimeMs });
  }, [assetTable, assignments, type, status, assigneeId, filterTimeMs]);

  function renderChip(name, title, options) {
    return (
      <SelectChip
        title={title}
        placeholder={title}
        options={options}
        value={filters[name]}
        isRaised={isRaised}
        onChange={(value) => setFilters({ ...filters, [name]: value })}
      />
    );
  }

  const filterChips = (
    <>
      {renderChip("type", "Type", TYPE_FILTER_OPTIONS)}
      {renderChip("status", "Status", STATUS_OPTIONS)}
      {renderChip("assigneeId", "Assignee", [
        { value: null, label: "Anyone or no one" },
        ...listAssigneeOptions(project),
      ])}
    </>
  );
  return { assets, filterChips };
}
