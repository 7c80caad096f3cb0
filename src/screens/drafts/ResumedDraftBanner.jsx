import FilePenLine from "lucide-react-native/icons/file-pen-line";

import { Banner } from "../../components/Banner.jsx";
import { formatFullDateTime } from "../shared/format-time.js";

/** Says that a form continues an earlier draft. `origin` is the result of `useDraftOrigin`. */
export function ResumedDraftBanner({ origin: { resumedOrigin, resetOrigin } }) {
  if (!resumedOrigin) return null;
  return (
    <Banner
      tone="blue"
      icon={FilePenLine}
      message={`Draft from ${formatFullDateTime(resumedOrigin.occurredAt)}. It keeps that time and position.`}
      actionLabel="Use here and now"
      onAction={resetOrigin}
    />
  );
}
