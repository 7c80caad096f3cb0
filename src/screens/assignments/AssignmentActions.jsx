import Ban from "lucide-react-native/icons/ban";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import { useState } from "react";

import { Chip } from "../../components/Chip.jsx";
import { ChipBar } from "../../components/ChipBar.jsx";
import { updateAssignment } from "../../stores/assignment-actions.js";
import { useWorkspace } from "../../stores/hooks.js";
import { getAssignmentPath } from "../paths.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { openPath } from "../shared/navigation.js";

/** An admin's actions on an assignment. Finished work can only be repeated. */
export function AssignmentActions({ assignment, isOpen }) {
  const workspace = useWorkspace();
  const [isCancelling, setIsCancelling] = useState(false);

  return (
    <>
      <ChipBar>
        {isOpen && (
          <Chip
            label="Edit"
            icon={Pencil}
            onPress={() => openPath(getAssignmentPath(assignment, "edit"))}
          />
        )}
        <Chip
          label="Repeat"
          icon={Repeat}
          onPress={() => openPath(getAssignmentPath(assignment, "repeat"))}
        />
        {isOpen && <Chip label="Cancel" icon={Ban} onPress={() => setIsCancelling(true)} />}
      </ChipBar>
      {isCancelling && (
        <ConfirmSheet
          title="Cancel this assignment?"
          message="Checks that were already made are kept."
          confirmLabel="Cancel assignment"
          cancelLabel="Keep it"
          onConfirm={() =>
            updateAssignment(workspace, { ...assignment, fields: { state: "cancelled" } })
          }
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
