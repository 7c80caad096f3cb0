import Images from "lucide-react-native/icons/images";
import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { listGalleryPhotos } from "../../../domain/photos.js";
import { EmptyState } from "../../components/EmptyState.jsx";
import { Text } from "../../components/Text.jsx";
import { commonStyles, sizes, spacing } from "../../components/theme.js";
import { VirtualList } from "../../components/VirtualList.jsx";
import { useProject } from "../../stores/hooks.js";
import { formatFullDate } from "../shared/format-time.js";
import { HistoryState } from "../shared/HistoryState.jsx";
import { Screen } from "../shared/Screen.jsx";
import { withRecord } from "../shared/with-record.jsx";
import { PhotoThumbnail } from "./PhotoThumbnail.jsx";
import { SavedPhotoViewer } from "./SavedPhotoViewer.jsx";

const PREFERRED_TILE_SIZE = 115;

/** Splits sorted photos into rows. The first row of each date has a `heading`. */
function buildRows(photos, columnCount) {
  const rows = [];
  for (const [index, photo] of photos.entries()) {
    const date = formatFullDate(photo.takenAt);
    const row = rows.at(-1);
    if (row?.date === date && row.photos.length < columnCount) row.photos.push(photo);
    else
      rows.push({
        id: photo.id,
        date,
        heading: row?.date === date ? null : date,
        firstNumber: index + 1,
        photos: [photo],
      });
  }
  return rows;
}

function Gallery({ asset }) {
  const { photos: photoTable, events } = useProject();
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const gridWidth = Math.min(useWindowDimensions().width, sizes.contentMaxWidth) - 2 * spacing.lg;
  const columnCount = Math.round(gridWidth / PREFERRED_TILE_SIZE);
  const tileSize = (gridWidth - (columnCount - 1) * spacing.sm) / columnCount;
  const photos = useMemo(
    () => listGalleryPhotos({ photos: photoTable, events }, asset),
    [photoTable, events, asset],
  );
  const rows = useMemo(() => buildRows(photos, columnCount), [photos, columnCount]);

  function renderRow({ item: row }) {
    return (
      <View style={styles.row}>
        {row.heading && (
          <Text variant="label" role="heading" style={styles.heading}>
            {row.heading}
          </Text>
        )}
        <View style={commonStyles.row}>
          {row.photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.id}
              photo={photo}
              number={row.firstNumber + index}
              size={tileSize}
              onPress={() => setOpenPhotoId(photo.id)}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <Screen title={`Photos • ${asset.code}`} isScrollable={false}>
      <VirtualList
        data={rows}
        renderItem={renderRow}
        ListFooterComponent={
          <HistoryState>
            {photos.length === 0 && (
              <EmptyState
                icon={Images}
                title="No photos yet"
                message="Photos of this asset and its checks appear here."
              />
            )}
          </HistoryState>
        }
      />
      <SavedPhotoViewer photos={photos} photoId={openPhotoId} onPhotoIdChange={setOpenPhotoId} />
    </Screen>
  );
}

/** The photos of an asset and of its events, by date. */
export const GalleryScreen = withRecord("asset", Gallery);

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.sm },
  heading: { marginTop: spacing.sm },
});
