import escapeHtml from "escape-html";

// Nested markup is joined once, at the end: a join at each level would copy every thumbnail again.
class Markup {
  constructor(strings, values) {
    this.strings = strings;
    this.values = values;
  }

  get text() {
    const parts = [];
    appendValue(parts, this);
    return parts.join("");
  }
}

function appendValue(parts, value) {
  if (value instanceof Markup) {
    value.strings.forEach((string, index) => {
      parts.push(string);
      appendValue(parts, value.values[index]);
    });
  } else if (Array.isArray(value)) {
    for (const item of value) appendValue(parts, item);
  } else if (value !== false && value !== null && value !== undefined) {
    parts.push(escapeHtml(value));
  }
}

/** A template tag that escapes every value except the results of other uses of the tag. */
export function buildHtml(strings, ...values) {
  return new Markup(strings, values);
}
