import { TextField } from "../../components/TextField.jsx";
import { FormSheet } from "../shared/FormSheet.jsx";

/** Asks for the name of a project, and closes once `onSave({ name })` succeeds. */
export function ProjectNameSheet({ title, submitLabel, initialName = "", onSave, onClose }) {
  return (
    <FormSheet
      title={title}
      initialValues={{ name: initialName }}
      submitLabel={submitLabel}
      successMessage="Saved on this phone"
      onSubmit={onSave}
      onClose={onClose}
    >
      {(form) => (
        <TextField
          label="Project name"
          placeholder="The block, reserve or client"
          autoFocus
          autoCapitalize="words"
          onSubmitEditing={form.submit}
          {...form.getTextProps("name")}
        />
      )}
    </FormSheet>
  );
}
