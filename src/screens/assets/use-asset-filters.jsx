import { useMemo, useState } from "react";

import { filterAssets } from "../../../domain/asset-queries.js";
import { SelectChip } from "../../components/SelectChip.jsx";
import { useProject } from "../../stores/hooks.js";
import { ASSET_TYPE_LABELS, toOptions } from "../shared/labels.js";

const NO_FILTERS = { type: null, status: null };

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
  const { type, status } = filters;
  // Only a status filter depends on the time, so the other results keep their identity.
  const filterTimeMs = status && nowMs;
  const assets = useMemo(
    () => filterAssets(project.assets.list(), { type, status, nowMs: filterTimeMs }),
    [project.assets, type, status, filterTimeMs],
  );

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
    </>
  );
  return { assets, filterChips };
}
