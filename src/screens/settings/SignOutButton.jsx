import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";

import { Banner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";
import { useAppStores, useSyncStatus, useWorkspace } from "../../stores/hooks.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { formatUnsentCounts } from "../sync/status-text.js";

/** Signs out after a confirmation, which warns about unsynced work. */
export function SignOutButton() {
  const { session } = useAppStores();
  const unsentText = formatUnsentCounts({
    ...useSyncStatus().counts,
    drafts: useWorkspace().drafts.listDrafts().length,
  });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Sign out"
        icon={LogOut}
        variant="dangerOutline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message="You will need signal to sign in again."
          confirmLabel={unsentText ? "Sign out anyway" : "Sign out now"}
          onConfirm={session.signOut}
          onClose={() => setIsConfirming(false)}
        >
          {unsentText !== "" && (
            <Banner
              title={`Not synced yet: ${unsentText}`}
              message="This work stays on this phone, and only uploads when you sign in here again."
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
