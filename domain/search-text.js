const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036F\s-]/g;

/**
 * Removes case, accents, spaces and hyphens, so that "rr13" finds "RR-13" and "totara" "Tōtara".
 */
export function toSearchText(text) {
  // normalize is a slow platform call on Hermes, and ASCII text has no accents.
  const decomposedText = NON_ASCII_PATTERN.test(text) ? text.normalize("NFD") : text;
  return decomposedText.toLowerCase().replace(IGNORED_CHARACTER_PATTERN, "");
}
