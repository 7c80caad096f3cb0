import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";

import { Button } from "../../components/Button.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { useNowMs, usePermission, useProject } from "../../stores/hooks.js";
import { DraftReminder } from "../drafts/DraftReminder.jsx";
import { useLocationWatch } from "../location/use-location-watch.js";
import { getProjectPath } from "../paths.js";
import { openPath } from "../shared/navigation.js";
import { Screen } from "../shared/Screen.jsx";
import { withFocusedProject } from "../shared/with-focused-project.jsx";
import { AssetList } from "./AssetList.jsx";

function Assets() {
  const project = useProject();
  const nowMs = useNowMs();
  const canAdd = usePermission("asset.create");
  useLocationWatch();

  return (
    <Screen
      title={project.name}
      isScrollable={false}
      dock={
        canAdd && (
          <Button
            label="Add asset"
            icon={Plus}
            onPress={() => openPath(getProjectPath(project.id, "assets/new"))}
          />
        )
      }
    >
      <AssetList
        assets={project.assets.list()}
        nowMs={nowMs}
        emptyState={<EmptyState icon={MapPin} title="No assets yet" />}
      >
        <DraftReminder />
      </AssetList>
    </Screen>
  );
}

/** The home screen of a project. */
export const AssetsScreen = withFocusedProject(Assets);
