import { onStoredElsewhere } from "@/platform/other-tabs";
import { secretStorage } from "@/platform/secret-storage";
import { store } from "@/store/store";

interface KeptTokens {
  current?: { userId: string; token: string };
  /** Signed out on this phone, but not yet on the backend. */
  ended: string[];
}

export const SESSION_KEY = "session";
let kept: KeptTokens | undefined;
onStoredElsewhere(() => (kept = undefined));

function keptTokens(): KeptTokens {
  return (kept ??= JSON.parse(secretStorage.read(SESSION_KEY) ?? '{"ended":[]}') as KeptTokens);
}

function keep(tokens: KeptTokens): void {
  secretStorage.write(SESSION_KEY, JSON.stringify(tokens));
  kept = tokens;
}

/** A token is kept with its user's id, so one user's edits can never travel with another's token. */
export function sessionToken(): string | null {
  const { user, expired } = store.getState().account;
  if (!user || expired) return null;
  const { current } = keptTokens();
  return current?.userId === user.id ? current.token : null;
}

/** The token that is replaced waits among `endedTokens`. */
export function replaceToken(next: KeptTokens["current"]): void {
  const { current, ended } = keptTokens();
  keep({ current: next, ended: current ? [...ended, current.token] : ended });
}

export function endedTokens(): string[] {
  return keptTokens().ended;
}

export function forgetEndedToken(token: string): void {
  keep({ ...keptTokens(), ended: endedTokens().filter((ended) => ended !== token) });
}
