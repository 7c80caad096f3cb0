import { Sheet } from "../../components/Sheet.jsx";
import { SubmitButton } from "./SubmitButton.jsx";
import { useFeedback } from "./use-feedback.js";
import { useForm } from "./use-form.js";

/**
 * A sheet with a short form, whose fields `children(form)` renders. It closes with
 * `successMessage` once `onSubmit(values)` resolves.
 */
export function FormSheet({
  title,
  initialValues,
  messagesByCode,
  submitLabel,
  submitVariant,
  successMessage,
  onSubmit,
  onClose,
  children,
}) {
  const { showSuccess } = useFeedback();
  const form = useForm({
    initialValues,
    messagesByCode,
    async onSubmit(values) {
      await onSubmit(values);
      showSuccess(successMessage);
      onClose();
    },
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton submission={form} label={submitLabel} variant={submitVariant} />}
    >
      {children(form)}
    </Sheet>
  );
}
