import { fieldProblem } from "@/utils/problem";

const MASK = "****";
const SECRET_NAME = /key|token|secret|pass|pwd|sig|auth|credential/i;

/** The address as it may be shown: without its password, or a key in its query. */
export function maskedAddress(address: string): string {
  const url = new URL(address);
  if (url.password) url.password = MASK;
  // A name with no password is a token.
  else if (url.username) url.username = MASK;
  for (const name of new Set(url.searchParams.keys()))
    if (SECRET_NAME.test(name)) url.searchParams.set(name, MASK);
  return url.href.includes(MASK) ? url.href : address;
}

/** Puts the stored secrets back into an address that was edited with them masked. They never go to another server. */
export function unmaskedAddress(typed: string, stored?: string): string {
  if (!typed.includes(MASK)) return typed;
  if (stored && typed === maskedAddress(stored)) return stored;
  const url = new URL(typed);
  const known = new URL(stored ?? typed);
  if (url.origin === known.origin) {
    if (url.username === MASK) url.username = known.username;
    if (url.password === MASK) url.password = known.password;
    for (const [name, value] of [...url.searchParams])
      if (value === MASK) url.searchParams.set(name, known.searchParams.get(name) ?? MASK);
  }
  if (url.href.includes(MASK))
    throw fieldProblem("invalid", "url", `Type the password or key in place of ${MASK}.`);
  return url.href;
}
