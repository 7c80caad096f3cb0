import { ChipGroup } from "../../components/ChipGroup.jsx";
import { Sheet } from "../../components/Sheet.jsx";
import { Text } from "../../components/Text.jsx";
import { TextField } from "../../components/TextField.jsx";
import { voidEvent } from "../../stores/event-actions.js";
import { useWorkspace } from "../../stores/hooks.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useFeedback } from "../shared/use-feedback.js";
import { useForm } from "../shared/use-form.js";

const REASON_OPTIONS = ["Wrong asset", "Logged twice", "Wrong details"].map((reason) => ({
  value: reason,
  label: reason,
}));

/** Asks for the reason to void an event. */
export function VoidSheet({ event, onClose }) {
  const workspace = useWorkspace();
  const { showSuccess } = useFeedback();
  const form = useForm({
    initialValues: { voidReason: "" },
    async onSubmit({ voidReason }) {
      await voidEvent(workspace, { projectId: event.projectId, id: event.id, voidReason });
      showSuccess("Record voided");
      onClose();
    },
  });

  return (
    <Sheet
      title="Void this record?"
      onClose={onClose}
      footer={<SubmitButton submission={form} label="Void record" variant="danger" />}
    >
      <TextField label="Reason" {...form.getTextProps("voidReason")} />
      <ChipGroup options={REASON_OPTIONS} {...form.getChoiceProps("voidReason")} error={null} />
      <Text>
        It stays in the history, struck through, and no longer counts in reports. This is final.
      </Text>
    </Sheet>
  );
}
