import escapeHtml from "escape-html";

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return value === false || value === null || value === undefined ? "" : escapeHtml(value);
}

/** A template tag that escapes every value except the results of other uses of the tag. */
export function buildHtml(strings, ...values) {
  return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(""));
}
