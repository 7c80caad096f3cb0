import { Tabs } from "expo-router/js-tabs";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Footprints from "lucide-react-native/icons/footprints";
import MapIcon from "lucide-react-native/icons/map";
import Users from "lucide-react-native/icons/users";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { hasPermission } from "../../../domain/permissions.js";
import { useProject } from "../../stores/hooks.js";
import { TabBarHeightContext } from "../shared/Screen.jsx";
import { TAB_BAR_HEIGHT, TabBar } from "./TabBar.jsx";

const TABS = [
  { name: "index", label: "Assets", icon: MapIcon },
  { name: "work", label: "Work", icon: ClipboardCheck, action: "assignment.perform" },
  { name: "activity", label: "Activity", icon: Footprints },
  { name: "reports", label: "Reports", icon: ChartColumn, action: "report.view" },
  { name: "team", label: "Team", icon: Users, action: "team.view" },
];

/** The tabs of a project that the user's role allows. */
export function ProjectTabs() {
  const project = useProject();
  const insets = useSafeAreaInsets();
  const allowedTabs = TABS.filter(({ action }) => !action || hasPermission(project.role, action));

  function renderTabBar({ state, navigation }) {
    return (
      <TabBar
        tabs={allowedTabs}
        selectedName={state.routes[state.index].name}
        onSelect={(name) => navigation.navigate(name, { projectId: project.id })}
      />
    );
  }

  return (
    <TabBarHeightContext value={TAB_BAR_HEIGHT + insets.bottom}>
      <Tabs backBehavior="none" screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        {TABS.map((tab) => (
          <Tabs.Protected key={tab.name} guard={allowedTabs.includes(tab)}>
            <Tabs.Screen name={tab.name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </TabBarHeightContext>
  );
}
