import { useState } from "react";

import { Avatar } from "../../components/Avatar.jsx";
import { ListRow } from "../../components/ListRow.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { Section } from "../../components/Section.jsx";
import { Text } from "../../components/Text.jsx";
import { useWorkspace } from "../../stores/hooks.js";
import { Screen } from "../shared/Screen.jsx";
import { DeviceList } from "./DeviceList.jsx";
import { ManagedProjects } from "./ManagedProjects.jsx";
import { PasswordSheet } from "./PasswordSheet.jsx";
import { PhotoQualityField } from "./PhotoQualityField.jsx";
import { SignOutButton } from "./SignOutButton.jsx";
import { StorageUse } from "./StorageUse.jsx";

/** The account, its devices, and the options of this phone. */
export function SettingsScreen() {
  const { user, services } = useWorkspace();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  return (
    <Screen title="Settings">
      <Section title="Account">
        <RowGroup>
          <ListRow
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={user.email}
          />
          <ListRow title="Change password" onPress={() => setIsChangingPassword(true)} />
        </RowGroup>
      </Section>
      <Section title="Devices">
        <DeviceList />
      </Section>
      <ManagedProjects />
      <Section title="Photo quality">
        <PhotoQualityField />
      </Section>
      <Section title="Storage used">
        <StorageUse />
      </Section>
      <SignOutButton />
      <Text
        variant="caption"
        isCentered
      >{`TrapTally ${services.config.appVersion}\nWorld map made with Natural Earth`}</Text>
      {isChangingPassword && <PasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </Screen>
  );
}
