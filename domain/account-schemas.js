import * as v from "valibot";

import {
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  inviteCodeSchema,
  newPasswordSchema,
} from "./field-schemas.js";

export const signUpSchema = v.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
});

export const signInSchema = v.object({ email: emailSchema, password: currentPasswordSchema });

export const passwordChangeSchema = v.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const inviteAcceptanceSchema = v.object({ code: inviteCodeSchema });
