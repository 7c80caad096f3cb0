import MapPin from "lucide-react-native/icons/map-pin";
import { useMemo } from "react";
import { View } from "react-native";

import { filterAssets } from "../../../domain/asset-queries.js";
import { Badge } from "../../components/Badge.jsx";
import { Card } from "../../components/Card.jsx";
import { IconText } from "../../components/IconText.jsx";
import { Text } from "../../components/Text.jsx";
import { colors, commonStyles } from "../../components/theme.js";
import { getProjectPath } from "../paths.js";
import { formatCount, formatNumber } from "../shared/format.js";
import { ROLE_LABELS } from "../shared/labels.js";
import { openPath } from "../shared/navigation.js";
import { DownloadProgress } from "./DownloadProgress.jsx";

/** One project in the list: the user's role, and what needs doing. */
export function ProjectCard({ project, nowMs }) {
  const { assets } = project;
  const counts = useMemo(
    () => ({
      active: filterAssets(assets.list(), { nowMs }).length,
      overdue: filterAssets(assets.list(), { status: "overdue", nowMs }).length,
    }),
    [assets, nowMs],
  );
  const roleLabel = ROLE_LABELS[project.role] ?? "Read-only copy";

  return (
    <Card
      label={`${project.name}, ${roleLabel}, ${counts.overdue} overdue`}
      onPress={() => openPath(getProjectPath(project.id))}
    >
      <View style={commonStyles.row}>
        <Text variant="heading" style={commonStyles.fill}>
          {project.name}
        </Text>
        <Badge label={roleLabel} tone={project.role ? "grey" : "amber"} />
      </View>
      <IconText icon={MapPin}>
        {formatCount(counts.active, "asset")}
        {counts.overdue > 0 && (
          <Text
            variant="bodyStrong"
            color={colors.overdue}
          >{`  ${formatNumber(counts.overdue)} overdue`}</Text>
        )}
      </IconText>
      <DownloadProgress project={project} />
    </Card>
  );
}
