import {
  emailSchema,
  handleSchema,
  newPasswordSchema,
  signInSchema,
  signUpSchema,
} from "@wrs/schemas/account";
import { ERROR_STATUS } from "@wrs/schemas/errors";
import type { Context, MiddlewareHandler } from "hono";
import { z } from "zod";
import { authorizationSchema, isOurRedirect, redirectWithCode } from "@/auth/authorization-codes";
import { requestDeletion } from "@/auth/deleted-users";
import { isHandleTaken, signIn, signUp, type OpenedSession } from "@/auth/logins";
import { loginOfLink, mailPasswordLink, RESET_PATH, setPassword } from "@/auth/passwords";
import { pageHeaders } from "@/middleware/page-headers.middleware";
import * as forms from "@/pages/account-forms";
import { formPage, messagePage, type FormPage } from "@/pages/account-page";
import { privacyPage } from "@/pages/privacy-page";
import { asProblem, Problem } from "@/utils/problem";
import { clientAddress } from "@/utils/rate-limit";
import { validated } from "@/utils/validated";
import { plainValues, readForm } from "./read-request";
import type { Router } from "./router";
import { admitAttempt, MAX_SIGN_IN_BYTES } from "./sign-in.routes";

const joinSchema = signUpSchema.extend({ name: handleSchema });

/** The pages for people: sign-in, passwords, privacy and deletion. */
export function accountPageRoutes({ app, services }: Router): void {
  const { settings, log } = services;

  function serveForm<S extends z.ZodType>(
    path: string,
    form: (search: string) => FormPage,
    schema: S,
    submit: (values: z.output<S>, c: Context) => Promise<Response>,
    guard: MiddlewareHandler = (_, next) => next(),
  ): void {
    app.on(["get", "post"], path, pageHeaders(), guard, async (c) => {
      const page = form(new URL(c.req.url).search);
      if (c.req.method !== "POST") return c.html(formPage(page));
      let typed = {};
      try {
        await admitAttempt(c, services);
        typed = await readForm(c, MAX_SIGN_IN_BYTES);
        return await submit(validated(schema, typed), c);
      } catch (error) {
        const problem = asProblem(error);
        if (!problem) throw error;
        return c.html(formPage(page, typed, problem), ERROR_STATUS[problem.code]);
      }
    });
  }

  const fromOurApp: MiddlewareHandler = async (c, next) => {
    const { data } = authorizationSchema.safeParse(c.req.query());
    if (data && isOurRedirect(services, data.redirect_uri, new URL(c.req.url).host)) return next();
    return c.html(messagePage("That link isn't valid", "Open the app and sign in again."), 400);
  };
  const backToApp = async (c: Context, { token }: OpenedSession): Promise<Response> =>
    c.redirect(
      await redirectWithCode(services, authorizationSchema.parse(c.req.query()), token),
      303,
    );

  serveForm(
    forms.AUTHORIZE_PATH,
    forms.signInForm,
    signInSchema,
    async (values, c) => backToApp(c, await signIn(services, values, clientAddress(c, services))),
    fromOurApp,
  );

  serveForm(
    forms.JOIN_PATH,
    forms.joinForm,
    joinSchema,
    async (values, c) => {
      const taken = "Someone has that handle. Choose another.";
      if (await isHandleTaken(services.db, values.name))
        throw new Problem("invalid", taken, { name: taken });
      return backToApp(c, await signUp(services, values));
    },
    fromOurApp,
  );

  serveForm(
    forms.FORGOT_PATH,
    forms.forgotForm,
    z.object({ email: emailSchema }),
    async ({ email }, c) => {
      // Not awaited, so that the time taken doesn't tell whether the address has an account.
      mailPasswordLink(services, email).catch(({ code }: NodeJS.ErrnoException) =>
        log.error({ code }, "a password link could not be mailed"),
      );
      return c.html(
        messagePage("Check your email", `If ${email} has an account, a link is on its way.`),
      );
    },
    async (c, next) => {
      if (settings.SMTP_URL) return next();
      const operator = settings.CONTACT_EMAIL ?? "the person who runs it";
      const advice = `This server doesn't send email. Ask ${operator} for a link to choose a new password.`;
      return c.html(messagePage("Forgot your password?", advice));
    },
  );

  serveForm(
    RESET_PATH,
    forms.resetForm,
    z.object({ password: newPasswordSchema }),
    async ({ password }, c) => {
      await setPassword(services, plainValues(c.req.query()).token ?? "", password);
      return c.html(messagePage("Your password is saved", "Go back to the app and sign in."));
    },
    async (c, next) => {
      if (await loginOfLink(services, plainValues(c.req.query()).token ?? "")) return next();
      const another = { text: "Get a new link", href: forms.FORGOT_PATH };
      const reason = "It has expired, or it or another link was used.";
      return c.html(messagePage("That link no longer works", reason, [another]), 422);
    },
  );

  serveForm("/delete-account", forms.deletionForm, signInSchema, async (values, c) => {
    const { userId } = await signIn(services, values, clientAddress(c, services));
    await requestDeletion(services, userId);
    return c.html(
      messagePage("Your data is deleted", "It is hidden now, and removed for good after a day."),
    );
  });

  app.get("/privacy", pageHeaders(), (c) => c.html(privacyPage(settings.CONTACT_EMAIL)));
}
