import { IconCircle } from "./IconCircle.jsx";
import { Text } from "./Text.jsx";
import { colors } from "./theme.js";

/** The first and last initials of a name on a circle. */
export function Avatar({ name }) {
  const [firstWord, ...otherWords] = name.split(/\s+/);
  const initials = [firstWord, ...otherWords.slice(-1)].map((word) => Array.from(word)[0]);
  return (
    <IconCircle>
      <Text variant="bodyStrong" color={colors.primary} maxFontSizeMultiplier={1.2}>
        {initials.join("").toUpperCase()}
      </Text>
    </IconCircle>
  );
}
