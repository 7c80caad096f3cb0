import * as v from "valibot";

import { idSchema } from "../../../domain/field-schemas.js";
import { HttpError } from "../errors.js";

/** Returns the UUID in a path segment. Anything else names no resource, so it is `not_found`. */
export function parsePathId(segment) {
  const { success, output } = v.safeParse(idSchema, segment);
  if (!success) throw new HttpError("not_found", `No resource has the id ${segment}`);
  return output;
}
