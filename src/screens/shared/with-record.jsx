import { useLocalSearchParams } from "expo-router";
import Search from "lucide-react-native/icons/search";

import { EmptyState } from "../../components/EmptyState.jsx";
import { LoadingState } from "../../components/LoadingState.jsx";
import { useProject } from "../../stores/hooks.js";
import { Screen } from "./Screen.jsx";

/**
 * Returns a route component that passes the record named by the route to `ScreenComponent`. For
 * the entity "asset", it reads the parameter `assetId` and passes the prop `asset`.
 */
export function withRecord(entity, ScreenComponent) {
  return function RecordScreen() {
    const project = useProject();
    const record = project[`${entity}s`].get(useLocalSearchParams()[`${entity}Id`]);
    if (record) return <ScreenComponent key={record.id} {...{ [entity]: record }} />;

    return (
      <Screen title={project.name}>
        {["unloaded", "loading"].includes(project.historyState) ? (
          <LoadingState message="Opening…" />
        ) : (
          <EmptyState
            icon={Search}
            title="That record isn't on this phone"
            message="It may arrive with the next sync."
          />
        )}
      </Screen>
    );
  };
}
