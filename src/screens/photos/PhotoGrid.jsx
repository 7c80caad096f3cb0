import { useState } from "react";
import { View } from "react-native";

import { commonStyles } from "../../components/theme.js";
import { PhotoThumbnail } from "./PhotoThumbnail.jsx";
import { SavedPhotoViewer } from "./SavedPhotoViewer.jsx";

/** Thumbnails of saved photos that open the viewer. `children` follow the thumbnails. */
export function PhotoGrid({ photos, size, children }) {
  const [openPhotoId, setOpenPhotoId] = useState(null);
  if (photos.length === 0 && !children) return null;

  return (
    <View style={commonStyles.wrappingRow}>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          number={index + 1}
          size={size}
          onPress={() => setOpenPhotoId(photo.id)}
        />
      ))}
      {children}
      <SavedPhotoViewer photos={photos} photoId={openPhotoId} onPhotoIdChange={setOpenPhotoId} />
    </View>
  );
}
