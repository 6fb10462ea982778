import { createHash, randomBytes } from "node:crypto";
import { APP_SCHEME, SIGNED_IN_PATH } from "@wrs/schemas/account";
import { z } from "zod";
import type { Services } from "@/services";
import { authOf } from "./better-auth";
import { signToken } from "./session";

const CODE_MS = 60_000;

export const authorizationSchema = z.object({
  response_type: z.literal("code"),
  redirect_uri: z.string().max(300),
  state: z.string().max(200),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
});
export type Authorization = z.infer<typeof authorizationSchema>;

export const exchangeSchema = z.object({
  grant_type: z.literal("authorization_code"),
  code: z.string().max(100),
  code_verifier: z.string().min(43).max(128),
  redirect_uri: z.string().max(300),
});

/** The phone app, or the browser version at the address that the user opened. */
export function isOurRedirect({ settings }: Services, uri: string, requestHost: string): boolean {
  const origins = settings.PUBLIC_URL?.startsWith("https:")
    ? [settings.PUBLIC_URL]
    : [settings.PUBLIC_URL, `http://${requestHost}`, `https://${requestHost}`];
  return [`${APP_SCHEME}:/`, ...origins].some(
    (base) => base && uri === `${base}/${SIGNED_IN_PATH}`,
  );
}

function sha256(text: string): string {
  return createHash("sha256").update(text).digest("base64url");
}

/** Where to send the browser, with a code that only the app that began the sign-in can exchange. */
export async function redirectWithCode(
  services: Services,
  { redirect_uri, state, code_challenge }: Authorization,
  sessionToken: string,
): Promise<string> {
  const code = randomBytes(32).toString("base64url");
  const { internalAdapter } = await authOf(services).$context;
  await internalAdapter.createVerificationValue({
    identifier: identifierOf(code, code_challenge, redirect_uri),
    value: sessionToken,
    expiresAt: new Date(Date.now() + CODE_MS),
  });
  return `${redirect_uri}?${new URLSearchParams({ code, state })}`;
}

/** The signed session token, once. Null unless the code, verifier and redirect all match. */
export async function exchangeCode(
  services: Services,
  { code, code_verifier, redirect_uri }: z.infer<typeof exchangeSchema>,
): Promise<string | null> {
  const { internalAdapter } = await authOf(services).$context;
  const granted = await internalAdapter.consumeVerificationValue(
    identifierOf(code, sha256(code_verifier), redirect_uri),
  );
  return granted && granted.expiresAt > new Date() ? signToken(services, granted.value) : null;
}

function identifierOf(code: string, challenge: string, redirectUri: string): string {
  return `authorization:${sha256(JSON.stringify([code, challenge, redirectUri]))}`;
}
