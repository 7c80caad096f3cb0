import { usePreventRemove } from "expo-router/react-navigation";
import MapPin from "lucide-react-native/icons/map-pin";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useState } from "react";

import { filterAssets } from "../../../domain/asset-queries.js";
import { Button } from "../../components/Button.jsx";
import { Chip } from "../../components/Chip.jsx";
import { ChipBar } from "../../components/ChipBar.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { colors } from "../../components/theme.js";
import { useNowMs } from "../../stores/hooks.js";
import { AssetList } from "../assets/AssetList.jsx";
import { useAssetFilters } from "../assets/use-asset-filters.jsx";
import { ViewToggle } from "../assets/ViewToggle.jsx";
import { AssetMap } from "../map/AssetMap.jsx";
import { formatCount, formatNumber } from "../shared/format.js";
import { Screen } from "../shared/Screen.jsx";

/** Chooses assets from the list or the map. It replaces its form until `onDone`. */
export function AssetPicker({ assetIds, onChange, onDone }) {
  const nowMs = useNowMs();
  const [view, setView] = useState("list");
  const isMap = view === "map";
  const { assets, filterChips } = useAssetFilters({ nowMs, isRaised: isMap });
  const selectedIds = new Set(assetIds);
  usePreventRemove(true, onDone);

  function selectAssets(newAssets) {
    onChange([...new Set([...assetIds, ...newAssets.map((asset) => asset.id)])]);
  }

  function toggleAsset(asset) {
    onChange(
      selectedIds.has(asset.id)
        ? assetIds.filter((id) => id !== asset.id)
        : [...assetIds, asset.id],
    );
  }

  function getRowProps(asset) {
    const isSelected = selectedIds.has(asset.id);
    const Icon = isSelected ? SquareCheck : Square;
    return {
      role: "checkbox",
      "aria-checked": isSelected,
      trailing: <Icon size={26} color={isSelected ? colors.primary : colors.inputBorder} />,
      onPress: () => toggleAsset(asset),
    };
  }

  function renderChips(shownAssets) {
    return (
      <>
        <ChipBar>{filterChips}</ChipBar>
        <ChipBar>
          <Chip
            isRaised={isMap}

            label={`All ${formatNumber(shownAssets.length)}`}
            onPress={() => selectAssets(shownAssets)}
          />
          <Chip
            isRaised={isMap}

            label="All overdue"
            onPress={() => selectAssets(filterAssets(shownAssets, { status: "overdue", nowMs }))}
          />
          <Chip isRaised={isMap} label="None" onPress={() => onChange([])} />
        </ChipBar>
      </>
    );
  }

  return (
    <Screen
      title="Choose assets"
      isScrollable={false}
      onBack={onDone}
      headerRight={<ViewToggle value={view} onChange={setView} />}
      dock={<Button label={`Done • ${formatCount(assetIds.length, "asset")}`} onPress={onDone} />}
    >
      {isMap ? (
        <AssetMap
          assets={assets}
          highlightedIds={selectedIds}
          nowMs={nowMs}
          onAssetPress={toggleAsset}
        >
          {renderChips(assets)}
        </AssetMap>
      ) : (
        <AssetList
          assets={assets}
          nowMs={nowMs}
          fixedOrder="code"
          getRowProps={getRowProps}
          renderControls={renderChips}
          emptyState={
            <EmptyState
              icon={MapPin}
              title="No assets to choose"
              message="Add assets on the map, or change the filters."
            />
          }
        />
      )}
    </Screen>
  );
}
