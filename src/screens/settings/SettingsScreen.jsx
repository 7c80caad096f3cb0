import { Avatar } from "../../components/Avatar.jsx";
import { ListRow } from "../../components/ListRow.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { Section } from "../../components/Section.jsx";
import { Text } from "../../components/Text.jsx";
import { useWorkspace } from "../../stores/hooks.js";
import { Screen } from "../shared/Screen.jsx";
import { DeviceList } from "./DeviceList.jsx";
import { SignOutButton } from "./SignOutButton.jsx";

/** The account, its devices, and the options of this phone. */
export function SettingsScreen() {
  const { user, services } = useWorkspace();
  return (
    <Screen title="Settings">
      <Section title="Account">
        <RowGroup>
          <ListRow
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={user.email}
          />
        </RowGroup>
      </Section>
      <Section title="Devices">
        <DeviceList />
      </Section>
      <SignOutButton />
      <Text variant="caption" isCentered>{`TrapTally ${services.config.appVersion}`}</Text>
    </Screen>
  );
}
