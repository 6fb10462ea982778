import { z } from "zod";
import { defineEndpoint, doneSchema } from "./endpoint";
import { byIdSchema, uuidSchema } from "./fields";
import { provinceSchema } from "./province";

export const AUTH_PREFIX = "/api/auth";
/** Where sign-in sends its code: a path of the browser version, or a link into the phone app. */
export const SIGNED_IN_PATH = "signed-in";
export const APP_SCHEME = "winereviewscanner";

export const MAX_HANDLE_LENGTH = 24;
export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(
    new RegExp(`^[a-z0-9_]{3,${MAX_HANDLE_LENGTH}}$`),
    `Use 3 to ${MAX_HANDLE_LENGTH} letters, digits or underscores.`,
  );

const BAD_EMAIL = "Enter an email address such as name@example.com.";
export const emailSchema = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .pipe(z.email(BAD_EMAIL));

const passwordSchema = z.string("Enter a password.").max(128, "Use at most 128 characters.");
export const newPasswordSchema = passwordSchema.min(8, "Use at least 8 characters.");

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, "Enter your password."),
});
export type Credentials = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  name: z.string("Enter a name.").max(100, "Use at most 100 characters."),
  email: emailSchema,
  password: newPasswordSchema,
});

const choicesSchema = z.object({
  province: provinceSchema,
  notifyVintage: z.boolean(),
  notifySale: z.boolean(),
});
export type AccountChoices = z.infer<typeof choicesSchema>;

export const accountSchema = choicesSchema
  .extend({
    id: uuidSchema,
    handle: z.string(),
    email: z.string(),
    role: z.enum(["user", "editor"]),
    provinceChosen: z.boolean().describe("False while a new account still has the default"),
  })
  .meta({ id: "Account" });
export type Account = z.infer<typeof accountSchema>;

export const meEndpoint = defineEndpoint({
  method: "get",
  path: "/me",
  summary: "The signed-in user",
  response: accountSchema,
});

export const changeMeEndpoint = defineEndpoint({
  method: "patch",
  path: "/me",
  summary: "Changes the user's province or notification choices",
  body: choicesSchema.partial(),
  response: accountSchema,
});

export const deleteMeEndpoint = defineEndpoint({
  method: "delete",
  path: "/me",
  summary: "Ends every sign-in and has all of the user's data removed",
  response: doneSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: "delete",
  path: "/me/session",
  summary: "Ends this sign-in",
  response: doneSchema,
});

export const userDeletedEndpoint = defineEndpoint({
  method: "get",
  path: "/deletions/{id}",
  summary: "Whether a user's data was deleted, for a phone whose session has ended",
  params: byIdSchema,
  response: z.object({ deleted: z.boolean() }),
});
