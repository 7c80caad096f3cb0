import { RowGroupItem } from "../../components/RowGroup.jsx";
import { VirtualList } from "../../components/VirtualList.jsx";
import { AssetRow } from "./AssetRow.jsx";

/** A virtualized card of asset rows. `getRowProps(asset)` overrides the props of each row. */
export function AssetRowList({ assets, nowMs, getRowProps, ...listProps }) {
  function renderRow({ item, index }) {
    return (
      <RowGroupItem index={index} count={assets.length}>
        <AssetRow asset={item} nowMs={nowMs} {...getRowProps?.(item)} />
      </RowGroupItem>
    );
  }

  return <VirtualList data={assets} renderItem={renderRow} {...listProps} />;
}
