import { AUTH_PREFIX, signInSchema, signUpSchema } from "@wrs/schemas/account";
import { DONE } from "@wrs/schemas/endpoint";
import type { Context } from "hono";
import { exchangeCode, exchangeSchema } from "@/auth/authorization-codes";
import { signIn, signUp, type OpenedSession } from "@/auth/logins";
import { authenticate, endSession, signToken } from "@/auth/session";
import { presentAccount } from "@/controllers/accounts/account.controller";
import type { Services } from "@/services";
import { clientAddress, enforceAllowance, forCrowd } from "@/utils/rate-limit";
import { validated } from "@/utils/validated";
import { readForm, readJson } from "./read-request";
import type { Router } from "./router";

const TRIES_PER_ADDRESS = forCrowd({ name: "auth", count: 30, seconds: 60 });
export const MAX_SIGN_IN_BYTES = 8 * 1024;

/** Hashing a password is costly, so every post that may carry one passes here first. */
export async function admitAttempt(c: Context, services: Services): Promise<void> {
  c.header("cache-control", "no-store");
  await enforceAllowance(services, TRIES_PER_ADDRESS, clientAddress(c, services));
}

/** Sign-in for programs: Better Auth's three paths that we keep, and the PKCE exchange. */
export function signInRoutes({ app, services }: Router): void {
  const post = (path: string, answer: (c: Context) => Promise<Response>): unknown =>
    app.post(AUTH_PREFIX + path, async (c) => {
      await admitAttempt(c, services);
      return answer(c);
    });

  async function answerWithToken(c: Context, session: OpenedSession): Promise<Response> {
    const token = signToken(services, session.token);
    const user = presentAccount(await authenticate(services, `Bearer ${token}`));
    return c.json({ token, user }, 200, { "set-auth-token": token });
  }

  post("/sign-up/email", async (c) =>
    answerWithToken(
      c,
      await signUp(services, validated(signUpSchema, await readJson(c, MAX_SIGN_IN_BYTES))),
    ),
  );
  post("/sign-in/email", async (c) => {
    const credentials = validated(signInSchema, await readJson(c, MAX_SIGN_IN_BYTES));
    return answerWithToken(c, await signIn(services, credentials, clientAddress(c, services)));
  });
  post("/sign-out", async (c) => {
    await readForm(c, MAX_SIGN_IN_BYTES);
    const { sessionId } = await authenticate(services, c.req.header("authorization"));
    await endSession(services.db, sessionId);
    return c.json(DONE);
  });
  // OAuth 2 fixes the shape of these answers.
  post("/token", async (c) => {
    const { data } = exchangeSchema.safeParse(await readForm(c, MAX_SIGN_IN_BYTES));
    const token = data && (await exchangeCode(services, data));
    return token
      ? c.json({ access_token: token, token_type: "bearer" })
      : c.json({ error: data ? "invalid_grant" : "invalid_request" }, 400);
  });
}
