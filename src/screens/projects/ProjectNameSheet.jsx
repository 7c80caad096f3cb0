import { Sheet } from "../../components/Sheet.jsx";
import { TextField } from "../../components/TextField.jsx";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useForm } from "../shared/use-form.js";

/** Asks for the name of a project, and closes once `onSave({ name })` succeeds. */
export function ProjectNameSheet({ title, submitLabel, initialName = "", onSave, onClose }) {
  const form = useForm({
    initialValues: { name: initialName },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton submission={form} label={submitLabel} />}
    >
      <TextField
        label="Project name"
        placeholder="The block, reserve or client"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.getTextProps("name")}
      />
    </Sheet>
  );
}
