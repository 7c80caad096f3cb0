import { useCallback, useState } from "react";

import { Banner } from "../../components/Banner.jsx";
import { Button } from "../../components/Button.jsx";
import { DetailList } from "../../components/DetailList.jsx";
import { LoadingState } from "../../components/LoadingState.jsx";
import { useWorkspace } from "../../stores/hooks.js";
import { clearCaches, measureStorageUse } from "../../stores/local-data-actions.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { formatBytes } from "../shared/format.js";
import { useAsyncValue } from "../shared/use-async-value.js";

/** The storage that the app uses, and a way to free what the server has. */
export function StorageUse() {
  const workspace = useWorkspace();
  const {
    value: sizes,
    error,
    reloadValue,
  } = useAsyncValue(useCallback(() => measureStorageUse(workspace), [workspace]));
  const [isClearing, setIsClearing] = useState(false);

  if (error)
    return (
      <Banner
        message="Couldn't measure the storage."
        actionLabel="Try again"
        onAction={reloadValue}
      />
    );
  if (!sizes) return <LoadingState message="Measuring…" />;
  return (
    <>
      <DetailList
        rows={[
          ["Records", formatBytes(sizes.records)],
          ["Photos", formatBytes(sizes.photos)],
          ["Maps", formatBytes(sizes.maps)],
        ]}
      />
      <Button label="Free up space" variant="text" onPress={() => setIsClearing(true)} />
      {isClearing && (
        <ConfirmSheet
          title="Free up space?"
          message="Removes this phone's copies of uploaded photos and of maps you have only viewed. They download again with signal. Unsynced photos and saved maps stay."
          confirmLabel="Remove copies"
          onConfirm={() => clearCaches(workspace).then(reloadValue)}
          onClose={() => setIsClearing(false)}
        />
      )}
    </>
  );
}
