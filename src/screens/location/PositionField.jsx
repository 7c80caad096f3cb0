import { Field } from "../../components/Field.jsx";
import { useLocation } from "../../stores/hooks.js";
import { PositionPicker } from "../map/PositionPicker.jsx";
import { PositionStatus } from "./PositionStatus.jsx";

/**
 * The `position` of a form, with a pin to drag. A null value follows the GPS fix, or takes the
 * fix of `resumedOrigin` if there is one. Other props go to `PositionPicker`.
 */
export function PositionField({ form, resumedOrigin, ...pickerProps }) {
  const fix = useLocation((state) => (resumedOrigin ?? state).fix);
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
      <Field error={!position && form.fieldErrors.lat}>
        <PositionPicker position={position} onChange={handleChange} {...pickerProps} />
      </Field>
      <PositionStatus position={position} onUseFix={fix && form.values.position && handleUseFix} />
    </>
  );
}
