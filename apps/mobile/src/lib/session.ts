import { sha256 } from "@noble/hashes/sha2.js";
import { unwrap } from "@wrs/api-client/outcome";
import {
  APP_SCHEME,
  AUTH_PREFIX,
  meEndpoint,
  SIGNED_IN_PATH,
  signOutEndpoint,
} from "@wrs/schemas/account";
import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from "expo-auth-session";
import { BACKEND_URL } from "@/platform/backend-url";
import { choicesMade, signedIn, signedOut } from "@/store/account";
import { onUserLeft, store } from "@/store/store";
import { callApiWith } from "./api";
import { forgetUser } from "./forget-user";
import { newId } from "./ids";
import { queryClient } from "./query-client";
import { endedTokens, forgetEndedToken, replaceToken } from "./session-token";
import { showProblem } from "./toasts";

const DISCOVERY = {
  authorizationEndpoint: `${BACKEND_URL}${AUTH_PREFIX}/authorize`,
  tokenEndpoint: `${BACKEND_URL}${AUTH_PREFIX}/token`,
};

onUserLeft(() => void forgetUser());

function challengeOf(verifier: string): string {
  const digest = btoa(String.fromCharCode(...sha256(new TextEncoder().encode(verifier))));
  return digest.replaceAll("+", "-").replaceAll("/", "_").replace("=", "");
}

/** Null when the user closes the sign-in page. */
async function askForToken(): Promise<string | null> {
  const client = {
    clientId: "app",
    redirectUri: makeRedirectUri({
      native: `${APP_SCHEME}://${SIGNED_IN_PATH}`,
      path: SIGNED_IN_PATH,
    }),
  };
  const request = new AuthRequest(client);
  // The library's own hash needs WebCrypto, which browsers withhold from http://192.168.x.x.
  const verifier = newId() + newId();
  request.codeVerifier = verifier;
  request.codeChallenge = challengeOf(verifier);
  const result = await request.promptAsync(DISCOVERY);
  if (result.type === "error") throw result.error;
  if (result.type !== "success") return null;
  const exchange = { code: result.params.code ?? "", extraParams: { code_verifier: verifier } };
  return (await exchangeCodeAsync({ ...client, ...exchange }, DISCOVERY)).accessToken;
}

/** Opens the backend's sign-in page. True once the user is signed in. */
export async function signIn(): Promise<boolean> {
  try {
    const token = await askForToken();
    if (!token) return false;
    const user = unwrap(await callApiWith(() => token)(meEndpoint, {}));
    replaceToken({ userId: user.id, token });
    store.dispatch(signedIn(user));
    store.dispatch(choicesMade({ province: store.getState().preferences.province }));
    void queryClient.invalidateQueries();
    return true;
  } catch {
    showProblem("We couldn't sign you in. Check your connection.", () => void signIn());
    return false;
  }
}

/** Tells the backend of sign-outs, those made offline too, so that their push alerts stop. */
export async function reportSignOuts(): Promise<void> {
  for (const token of endedTokens()) {
    const outcome = await callApiWith(() => token)(signOutEndpoint, {});
    if (outcome.ok || outcome.error.code === "unauthenticated") forgetEndedToken(token);
  }
}

export function signOut(): void {
  replaceToken(undefined);
  store.dispatch(signedOut());
  void reportSignOuts();
}
