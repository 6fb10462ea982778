import { AUTH_PREFIX } from "@wrs/schemas/account";
import type { FormField, FormPage } from "./account-page";

export const AUTHORIZE_PATH = `${AUTH_PREFIX}/authorize`;
export const JOIN_PATH = `${AUTH_PREFIX}/join`;
export const FORGOT_PATH = `${AUTH_PREFIX}/forgot`;

const EMAIL: FormField = { name: "email", label: "Email", type: "email", autocomplete: "username" };
const PASSWORD: FormField = {
  name: "password",
  label: "Password",
  type: "password",
  autocomplete: "current-password",
};
const NEW_PASSWORD = { ...PASSWORD, autocomplete: "new-password", hint: "At least 8 characters." };
const HANDLE: FormField = {
  name: "name",
  label: "Handle",
  type: "text",
  autocomplete: "nickname",
  hint: "Friends find you by it. Letters, digits and underscores.",
};

// `search` is the query of the app's sign-in request, which these pages pass along.
export const signInForm = (search: string): FormPage => ({
  title: "Sign in",
  intro: "Keep your cellar, lists and alerts on every device.",
  fields: [EMAIL, PASSWORD],
  button: "Sign in",
  links: [
    { text: "Create an account", href: JOIN_PATH + search },
    { text: "Forgot your password?", href: FORGOT_PATH + search },
  ],
});

export const joinForm = (search: string): FormPage => ({
  title: "Create an account",
  intro: "Your notes, photos and prices stay private.",
  fields: [HANDLE, EMAIL, NEW_PASSWORD],
  button: "Create account",
  links: [
    { text: "I already have an account", href: AUTHORIZE_PATH + search },
    { text: "Privacy", href: "/privacy" },
  ],
});

export const forgotForm = (search: string): FormPage => ({
  title: "Forgot your password?",
  intro: "We'll email you a link to choose a new one.",
  fields: [EMAIL],
  button: "Send the link",
  links: search ? [{ text: "Back to sign-in", href: AUTHORIZE_PATH + search }] : [],
});

export const resetForm = (): FormPage => ({
  title: "Choose a password",
  intro: "This signs you out on every device.",
  fields: [NEW_PASSWORD],
  button: "Save password",
});

export const deletionForm = (): FormPage => ({
  title: "Delete my data",
  intro:
    "This removes your account with its cellar, photos, lists, likes, alerts, follows and submissions. It can't be undone.",
  fields: [EMAIL, PASSWORD],
  button: "Delete my data for good",
  links: [{ text: "Forgot your password?", href: FORGOT_PATH }],
});
