import { OptionRow } from "../../components/OptionRow.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { usePreference } from "../../stores/hooks.js";
import { DEFAULT_PHOTO_QUALITY, PHOTO_QUALITIES } from "../../stores/photo-processing.js";

const QUALITY_TEXTS = {
  small: ["Small", "quickest to upload"],
  standard: ["Standard", "right for most work"],
  high: ["High", "uses more data and storage"],
};

/** The size at which new photos are saved. */
export function PhotoQualityField() {
  const [selectedName, setSelectedName] = usePreference("photoQuality", DEFAULT_PHOTO_QUALITY);
  return (
    <RowGroup>
      {Object.entries(QUALITY_TEXTS).map(([name, [title, description]]) => (
        <OptionRow
          key={name}
          title={title}
          subtitle={`${PHOTO_QUALITIES[name].maxEdgePx} px • ${description}`}
          isSelected={name === selectedName}
          onPress={() => setSelectedName(name)}
        />
      ))}
    </RowGroup>
  );
}
