import { Button } from "../../components/Button.jsx";
import { Sheet } from "../../components/Sheet.jsx";
import { Text } from "../../components/Text.jsx";
import { SubmitButton } from "./SubmitButton.jsx";
import { useSubmit } from "./use-submit.js";

/**
 * Asks before an action. It closes when `onConfirm` succeeds, and shows the error when it fails.
 */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = true,
  onConfirm,
  onClose,
  children,
}) {
  const submission = useSubmit(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            submission={submission}
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
          />
          <Button label={cancelLabel} variant="text" onPress={onClose} />
        </>
      }
    >
      {children}
      <Text>{message}</Text>
    </Sheet>
  );
}
