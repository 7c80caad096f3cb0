import FilePenLine from "lucide-react-native/icons/file-pen-line";
import { useStore } from "zustand";

import { Banner } from "../../components/Banner.jsx";
import { hasDraftContent } from "../../stores/draft-store.js";
import { usePermission, useProject, useWorkspace } from "../../stores/hooks.js";
import { getProjectPath } from "../paths.js";
import { openPath } from "../shared/navigation.js";

/** Offers to continue a draft that the user kept in this project. */
export function DraftReminder() {
  const projectPath = getProjectPath(useProject().id);
  const canRecord = usePermission("event.create");
  const drafts = useStore(useWorkspace().drafts, (state) => state.drafts);
  const [draft, ...otherDrafts] = Object.values(drafts).filter(
    (candidate) => candidate.key.startsWith(projectPath) && hasDraftContent(candidate),
  );
  if (!draft) return null;
  if (!canRecord)
    return (
      <Banner
        icon={FilePenLine}
        message="Your unfinished draft is kept on this phone until you can record here again."
      />
    );

  const others = otherDrafts.length > 0 ? ` and ${otherDrafts.length} more` : "";
  return (
    <Banner
      tone="blue"
      icon={FilePenLine}
      message={`Unfinished: ${draft.title ?? "a record"}${others}.`}
      actionLabel="Continue"
      onAction={() => openPath(draft.key)}
    />
  );
}
