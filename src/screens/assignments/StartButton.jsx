import Play from "lucide-react-native/icons/play";

import { Button } from "../../components/Button.jsx";
import { getAssignmentPath } from "../paths.js";
import { openPath } from "../shared/navigation.js";

/** Opens the run of an assignment. */
export function StartButton({ assignment }) {
  return (
    <Button
      label="Start"
      icon={Play}
      onPress={() => openPath(getAssignmentPath(assignment, "run"))}
    />
  );
}
