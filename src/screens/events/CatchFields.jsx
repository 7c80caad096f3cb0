import { LIMITS } from "../../../domain/limits.js";
import { Stepper } from "../../components/Stepper.jsx";
import { NameField } from "./NameField.jsx";

/** The species and count of a form, shown when its kind is catch. */
export function CatchFields({ form }) {
  if (form.values.kind !== "catch") return null;
  return (
    <>
      <NameField form={form} field="species" label="Species" />
      <Stepper label="Count" min={1} max={LIMITS.catchCount} {...form.getTextProps("count")} />
    </>
  );
}
