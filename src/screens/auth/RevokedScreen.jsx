import Ban from "lucide-react-native/icons/ban";
import Share2 from "lucide-react-native/icons/share-2";
import { useCallback, useState } from "react";

import { Banner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";
import { Card } from "../../components/Card.jsx";
import { Text } from "../../components/Text.jsx";
import { useAppStores, useWorkspace } from "../../stores/hooks.js";
import { removeDownloadedData } from "../../stores/local-data-actions.js";
import { createQueueExport } from "../../stores/queue-export.js";
import { countUnsentWork, hasUnsentPart, listUnsentPhotos } from "../../sync/queue-entries.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { getErrorMessage } from "../shared/error-messages.js";
import { Screen } from "../shared/Screen.jsx";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useAsyncValue } from "../shared/use-async-value.js";
import { useSubmit } from "../shared/use-submit.js";
import { WorkspaceProvider } from "../shell/SignedInLayout.jsx";
import { formatUnsentCounts } from "../sync/status-text.js";
import { UnsentPhotos } from "../sync/UnsentPhotos.jsx";

function UnsentWork({ entries }) {
  const workspace = useWorkspace();
  const {
    value: file,
    error,
    reloadValue,
  } = useAsyncValue(useCallback(() => createQueueExport(workspace, entries), [workspace, entries]));
  const sharing = useSubmit(() => workspace.services.sharing.shareFile(file));

  return (
    <Card>
      <Text variant="heading">{`Not synced: ${formatUnsentCounts(countUnsentWork(entries))}`}</Text>
      <Text>
        Send this work to your manager. It also stays on this phone, and uploads if you sign in here
        again.
      </Text>
      {error && (
        <Banner
          tone="red"
          message={getErrorMessage(error)}
          actionLabel="Try again"
          onAction={reloadValue}
        />
      )}
      <SubmitButton
        submission={sharing}
        label="Share records as CSV"
        icon={Share2}
        disabled={!file}
      />
      <UnsentPhotos photos={listUnsentPhotos(entries)} />
    </Card>
  );
}

function UnfinishedDraft({ draft }) {
  return (
    <Card>
      <Text variant="heading">{`Unfinished: ${draft.title ?? "a record"}`}</Text>
      {Boolean(draft.values.notes) && <Text selectable>{draft.values.notes}</Text>}
      <UnsentPhotos photos={draft.photos.filter((photo) => photo.status === "ready")} />
    </Card>
  );
}

function Revoked() {
  const { session } = useAppStores();
  const workspace = useWorkspace();
  const [entries] = useState(() => workspace.queue.getEntries().filter(hasUnsentPart));
  const drafts = workspace.drafts.listDrafts();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title="Device revoked"
      onBack={null}
      hasSyncStatus={false}
      dock={
        <Button label="Sign out" variant="dangerOutline" onPress={() => setIsConfirming(true)} />
      }
    >
      <Banner
        tone="red"
        icon={Ban}
        message={`This device was removed from the account ${workspace.user.email}, so it can no longer sync.`}
      />
      {entries.length > 0 && <UnsentWork entries={entries} />}
      {drafts.map((draft) => (
        <UnfinishedDraft key={draft.id} draft={draft} />
      ))}
      {entries.length + drafts.length === 0 && (
        <Text>Everything from this phone was already synced.</Text>
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message="Downloaded project data is deleted from this phone. Unsynced work is kept."
          confirmLabel="Sign out now"
          onConfirm={() => removeDownloadedData(workspace).then(session.signOut)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

/** The only screen of a revoked device. It exports the unsynced work, then signs out. */
export function RevokedScreen() {
  return (
    <WorkspaceProvider>
      <Revoked />
    </WorkspaceProvider>
  );
}
