import { sha256 } from "@noble/hashes/sha2.js";
import { unwrap } from "@wrs/api-client/outcome";
import {
  APP_SCHEME,
  AUTH_PREFIX,
  meEndpoint,
  SIGNED_IN_PATH,
  signOutEndpoint,
  userDeletedEndpoint,
} from "@wrs/schemas/account";
import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from "expo-auth-session";
import { BACKEND_URL } from "@/platform/backend-url";
import { choicesMade, signedIn, signedOut, userRemade } from "@/store/account";
import { editsDiscarded } from "@/store/outbox";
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

async function isUserDeleted(id: string): Promise<boolean> {
  return unwrap(await callApiWith(() => null)(userDeletedEndpoint, { params: { id } })).deleted;
}

/** Opens the backend's sign-in page. True once the user is signed in. */
export async function signIn(): Promise<boolean> {
  try {
    const token = await askForToken();
    if (!token) return false;
    const user = unwrap(await callApiWith(() => token)(meEndpoint, {}));
    const last = store.getState().account.user;
    if (last?.email === user.email && last.id !== user.id && !(await isUserDeleted(last.id)))
      store.dispatch(userRemade({ from: last.id, to: user.id }));
    replaceToken({ userId: user.id, token });
    store.dispatch(signedIn(user));
    // An account that has a province gives it to the phone, in the sync that follows.
    if (!user.provinceChosen)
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

export function forgetDeletedUser(userId: string): void {
  const { account, outbox } = store.getState();
  const theirs = outbox.edits.filter((edit) => edit.userId === userId);
  store.dispatch(editsDiscarded(theirs.map(({ id }) => id)));
  if (account.user?.id === userId) signOut();
}

/** Asks after everyone whose data waits here for a sign-in. True if the phone's own user was deleted. */
export async function hearOfDeletions(): Promise<boolean> {
  const { account, outbox } = store.getState();
  const others = outbox.edits.map(({ userId }) => userId).filter((id) => id !== account.user?.id);
  for (const id of new Set(others)) if (await isUserDeleted(id)) forgetDeletedUser(id);
  if (!account.user || !account.expired || !(await isUserDeleted(account.user.id))) return false;
  forgetDeletedUser(account.user.id);
  return true;
}
