import { sortAssets } from "../../../domain/asset-queries.js";
import { RowGroup } from "../../components/RowGroup.jsx";
import { Sheet } from "../../components/Sheet.jsx";
import { Text } from "../../components/Text.jsx";
import { AssetRow } from "../assets/AssetRow.jsx";

const MAX_ROW_COUNT = 50;

/** Lists assets that are too close together to have a pin each. */
export function AssetChooser({ assets, nowMs, onSelect, onClose }) {
  function handleSelect(asset) {
    onClose();
    onSelect(asset);
  }

  return (
    <Sheet title={`${assets.length} assets here`} onClose={onClose}>
      <RowGroup>
        {sortAssets(assets, "code")
          .slice(0, MAX_ROW_COUNT)
          .map((asset) => (
            <AssetRow
              key={asset.id}
              asset={asset}
              nowMs={nowMs}
              onPress={() => handleSelect(asset)}
            />
          ))}
      </RowGroup>
      {assets.length > MAX_ROW_COUNT && (
        <Text variant="caption">Search the list to find the others.</Text>
      )}
    </Sheet>
  );
}
