import { passwordChangeSchema } from "../../domain/account-schemas.js";
import { parseInput } from "../../domain/validation.js";

/** Changes the password, which ends the user's other sessions. */
export async function changePassword({ api }, passwords) {
  await api.changePassword(parseInput(passwordChangeSchema, passwords));
}
