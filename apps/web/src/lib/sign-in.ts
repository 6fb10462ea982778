import { connectApi } from "@wrs/api-client/connect";
import type { Outcome } from "@wrs/api-client/outcome";
import {
  AUTH_PREFIX,
  meEndpoint,
  signInSchema,
  signOutEndpoint,
  type Credentials,
} from "@wrs/schemas/account";
import { API_PREFIX, defineEndpoint } from "@wrs/schemas/endpoint";
import { z } from "zod";
import { callApi, connectAs } from "./api";
import { storeToken } from "./session";

const signInEndpoint = defineEndpoint({
  method: "post",
  path: "/sign-in/email",
  summary: "Signs in with a password",
  body: signInSchema,
  response: z.object({ token: z.string() }),
});

const callAuth = connectApi({
  baseUrl: "",
  fetch: (url, init) => fetch(url.replace(API_PREFIX, AUTH_PREFIX), init),
});

export async function signInAsEditor(body: Credentials): Promise<Outcome<unknown>> {
  const session = await callAuth(signInEndpoint, { body });
  if (!session.ok) return session;
  const call = connectAs(() => session.data.token);
  const account = await call(meEndpoint, {});
  if (!account.ok) return account;
  if (account.data.role === "editor") {
    storeToken(session.data.token);
    return account;
  }
  await call(signOutEndpoint, {});
  return { ok: false, error: { code: "forbidden", message: "That account is not an editor's." } };
}

export async function signOut(): Promise<void> {
  await callApi(signOutEndpoint, {});
  storeToken(null);
  // Nothing that was on show stays behind the sign-in dialog.
  location.reload();
}
