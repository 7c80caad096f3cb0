import { useLocation } from "../../stores/hooks.js";
import { PositionPicker } from "../map/PositionPicker.jsx";
import { PositionStatus } from "./PositionStatus.jsx";

/**
 * The `position` of a form, with a pin to drag. A null value follows the GPS fix.
 * Other props go to `PositionPicker`.
 */
export function PositionField({ form, ...pickerProps }) {
  const fix = useLocation((state) => state.fix);
  const position = form.values.position ?? fix;

  function handleChange(newPosition) {
    form.setValues({ position: newPosition });
  }

  // A saved asset takes the fix of this moment. A new record goes back to following the fix.
  function handleUseFix() {
    handleChange(pickerProps.assetId ? fix : null);
  }

  return (
    <>
      <PositionPicker position={position} onChange={handleChange} {...pickerProps} />
      <PositionStatus
        position={position}
        error={!position && form.fieldErrors.lat}
        onUseFix={fix && form.values.position && handleUseFix}
      />
    </>
  );
}
