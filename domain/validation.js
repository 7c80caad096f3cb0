import * as v from "valibot";

/** Invalid input. `fieldErrors` maps each field name to a message for the app's user. */
export class ValidationError extends Error {
  constructor(fieldErrors) {
    super(`Invalid fields: ${JSON.stringify(fieldErrors)}`);
    this.name = "ValidationError";
    this.fieldErrors = fieldErrors;
  }
}

/**
 * Returns `input` normalized by `schema`.
 *
 * @throws {ValidationError} With the first message of each invalid field.
 */
export function parseInput(schema, input) {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (result.success) return result.output;

  const fieldErrors = {};
  for (const issue of result.issues) {
    fieldErrors[issue.path?.[0].key ?? "input"] ??= issue.message;
  }
  throw new ValidationError(fieldErrors);
}
