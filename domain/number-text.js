// At most two decimals, so that the ambiguous "1,000" and "1.000" are refused and not read as 1.
const NUMBER_PATTERN = /^(\d+|\d*[.,]\d{1,2})$/;

/** Parses a typed number with a decimal point or comma. Empty text is null; other text is NaN. */
export function parseNumberText(text) {
  const trimmedText = text.trim();
  if (trimmedText === "") return null;
  return NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(",", ".")) : NaN;
}
