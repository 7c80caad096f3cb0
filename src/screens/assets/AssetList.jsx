import Search from "lucide-react-native/icons/search";
import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";

import { searchAssets, sortAssets } from "../../../domain/asset-queries.js";
import { ChipGroup } from "../../components/ChipGroup.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { SearchField } from "../../components/SearchField.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles } from "../../components/theme.js";
import { usePreference } from "../../stores/hooks.js";
import { useSortPosition } from "../location/use-sort-position.js";
import { toOptions } from "../shared/labels.js";
import { AssetRowList } from "./AssetRowList.jsx";

const ORDER_OPTIONS = toOptions({ lastCheck: "Last check", nearest: "Nearest", code: "Code" });

/**
 * The searchable list of `assets`, which the user can sort unless there is a `fixedOrder`.
 * `renderControls(matchingAssets)` is shown above the rows.
 */
export function AssetList({ assets, nowMs, fixedOrder, emptyState, renderControls, getRowProps }) {
  const [query, setQuery] = useState("");
  const [preferredOrder, setOrder] = usePreference("assetOrder", "lastCheck");
  const order = fixedOrder ?? preferredOrder;
  const [position, refreshPosition] = useSortPosition();
  const deferredQuery = useDeferredValue(query);
  const origin = order === "nearest" ? position : null;
  const sortedAssets = useMemo(() => sortAssets(assets, order, origin), [assets, order, origin]);
  const matchingAssets = useMemo(
    () => searchAssets(sortedAssets, deferredQuery),
    [sortedAssets, deferredQuery],
  );

  function handleOrderChange(nextOrder) {
    setOrder(nextOrder);
    refreshPosition();
  }

  return (
    <AssetRowList
      assets={matchingAssets}
      nowMs={nowMs}
      getRowProps={getRowProps}
      ListHeaderComponent={
        <View style={commonStyles.listHeader}>
          <SearchField placeholder="Search code or notes" value={query} onChangeText={setQuery} />
          {renderControls(matchingAssets)}
          {!fixedOrder && (
            <ChipGroup options={ORDER_OPTIONS} value={order} onChange={handleOrderChange} />
          )}
          {order === "nearest" && !position && (
            <Text variant="caption">Sorted by code until there is a GPS fix.</Text>
          )}
        </View>
      }
      ListEmptyComponent={
        assets.length === 0 ? (
          emptyState
        ) : (
          <EmptyState
            icon={Search}
            title="Nothing matches that search"
            message="Check the spelling, or try part of the code."
          />
        )
      }
    />
  );
}
