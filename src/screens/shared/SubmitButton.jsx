import { ErrorBanner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";

/** The button of a form or of `useSubmit`, under the message of its last failure. */
export function SubmitButton({ submission, ...buttonProps }) {
  return (
    <>
      <ErrorBanner message={submission.errorMessage} />
      <Button isBusy={submission.isSubmitting} onPress={submission.submit} {...buttonProps} />
    </>
  );
}
