import { ProgressBar } from "../../components/ProgressBar.jsx";
import { Text } from "../../components/Text.jsx";

/** The progress of a project's first download, or nothing once it is complete. */
export function DownloadProgress({ project }) {
  if (project.isDownloaded || !project.role) return null;

  const ratio = project.downloadProgress;
  if (ratio === null) return <Text variant="caption">Downloading history…</Text>;
  return (
    <>
      <ProgressBar label="Download" ratio={ratio} />
      <Text variant="caption">{`Downloading history… ${Math.round(ratio * 100)}%`}</Text>
    </>
  );
}
