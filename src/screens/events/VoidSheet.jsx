import { ChipGroup } from "../../components/ChipGroup.jsx";
import { Text } from "../../components/Text.jsx";
import { TextField } from "../../components/TextField.jsx";
import { voidEvent } from "../../stores/event-actions.js";
import { useWorkspace } from "../../stores/hooks.js";
import { FormSheet } from "../shared/FormSheet.jsx";

const REASON_OPTIONS = ["Wrong asset", "Logged twice", "Wrong details"].map((reason) => ({
  value: reason,
  label: reason,
}));

/** Asks for the reason to void an event. */
export function VoidSheet({ event, onClose }) {
  const workspace = useWorkspace();
  return (
    <FormSheet
      title="Void this record?"
      initialValues={{ voidReason: "" }}
      submitLabel="Void record"
      submitVariant="danger"
      successMessage="Record voided"
      onSubmit={({ voidReason }) => voidEvent(workspace, { ...event, voidReason })}
      onClose={onClose}
    >
      {(form) => (
        <>
          {" "}
          <TextField label="Reason" {...form.getTextProps("voidReason")} />
          <ChipGroup options={REASON_OPTIONS} {...form.getChoiceProps("voidReason")} error={null} />
          <Text>
            It stays in the history, struck through, and no longer counts in reports. This is final.
          </Text>
        </>
      )}
    </FormSheet>
  );
}
