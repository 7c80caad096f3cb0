import { useState } from "react";

import { useProject, useWorkspace } from "../../stores/hooks.js";
import { shareEventCsv } from "../../stores/report-actions.js";
import { useSubmit } from "../shared/use-submit.js";
import { shareProofOfWork } from "./proof/share-proof-of-work.js";

/**
 * Runs one export of a report at a time. `progress` is from 0 to 1 during it, and null otherwise.
 */
export function useReportExport({ filters, coverage }) {
  const workspace = useWorkspace();
  const project = useProject();
  const [progress, setProgress] = useState(0);
  const [exportedFilters, setExportedFilters] = useState(null);
  const submission = useSubmit((shareFile, options) => {
    setProgress(0);
    setExportedFilters(filters);
    return shareFile(workspace, { project, filters, onProgress: setProgress, ...options });
  });

  return {
    progress: submission.isSubmitting ? progress : null,
    errorMessage:
      exportedFilters === filters
        ? (submission.fieldErrors.range ?? submission.errorMessage)
        : null,
    shareCsv: () => submission.submit(shareEventCsv, { isFull: false }),
    shareFullCsv: () => submission.submit(shareEventCsv, { isFull: true }),
    shareProof: () => submission.submit(shareProofOfWork, { coverage }),
  };
}
