import { useState } from "react";

import { Text } from "./Text.jsx";
import { colors } from "./theme.js";
import { Touchable } from "./Touchable.jsx";

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 160;

/** Body text that is cut to three lines when long, and expands on a press. */
export function CollapsibleText({ text }) {
  // The text itself is the state, so a recycled list row starts collapsed.
  const [expandedText, setExpandedText] = useState(null);
  const isExpanded = expandedText === text;
  if (text === "") return null;
  if (text.length <= MAX_UNCOLLAPSED_LENGTH && text.split("\n").length <= COLLAPSED_LINE_COUNT)
    return <Text>{text}</Text>;

  return (
    <Touchable
      label={text}
      aria-expanded={isExpanded}
      onPress={() => setExpandedText(isExpanded ? null : text)}
    >
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{text}</Text>
      <Text variant="label" color={colors.primary}>
        {isExpanded ? "Show less" : "Show more"}
      </Text>
    </Touchable>
  );
}
