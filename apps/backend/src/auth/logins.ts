import { randomInt } from "node:crypto";
import { foldText } from "@wrs/rules/text";
import { MAX_HANDLE_LENGTH, type Credentials } from "@wrs/schemas/account";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { enforceAllowance, spendAllowance } from "@/utils/rate-limit";
import { authOf, refuseWith } from "./better-auth";

export interface Login {
  id: string;
  name: string;
  email: string;
}

export interface OpenedSession {
  /** Unsigned, as the database holds it. */
  token: string;
  userId: string;
}

const TRIES_FROM_ADDRESS = { name: "sign-in", count: 10, seconds: 60 };
const FIRST_TRIES = { name: "sign-in-first", count: 3, seconds: 600 };
const FURTHER_TRIES = { name: "sign-in-further", count: 10, seconds: 60 };
const SUFFIX_DIGITS = 5;

export function loginByEmail(db: Db, email: string): Promise<Login | undefined> {
  return db
    .selectFrom("authLogins")
    .select(["id", "name", "email"])
    .where("email", "=", email)
    .executeTakeFirst();
}

export async function isHandleTaken(db: Db, handle: string): Promise<boolean> {
  return Boolean(
    await db.selectFrom("users").select("id").where("handle", "=", handle).executeTakeFirst(),
  );
}

/** The name as a handle, with digits added on later attempts. */
function handleFrom(name: string, attempt: number): string {
  const letters = foldText(name).replace(/[^a-z0-9]+/g, "_");
  const plain = /^\w+$/.test(name) ? name.toLowerCase() : letters;
  const stem = plain.length >= 3 ? plain : "taster";
  return attempt === 0
    ? stem.slice(0, MAX_HANDLE_LENGTH)
    : stem.slice(0, MAX_HANDLE_LENGTH - SUFFIX_DIGITS) + randomInt(10 ** SUFFIX_DIGITS);
}

/** The id of a login's user, who is new and empty the first time and after a deletion. */
export async function ensureUser({ db, now }: Services, login: Login): Promise<string> {
  for (let attempt = 0; ; attempt++) {
    const known = await db
      .selectFrom("users")
      .select("id")
      .where("authSubject", "=", login.id)
      .executeTakeFirst();
    if (known) return known.id;
    await db
      .insertInto("users")
      .values({
        id: v7(),
        authSubject: login.id,
        handle: handleFrom(login.name, attempt),
        province: "ON",
        provinceChosen: 0,
        createdAt: now().toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Each address has a few tries of its own, so guessers elsewhere use up only what they share. */
async function admitGuess(services: Services, email: string, address: string): Promise<void> {
  const guesser = `${address} ${email}`;
  await enforceAllowance(services, TRIES_FROM_ADDRESS, guesser);
  if (!(await spendAllowance(services, FIRST_TRIES, guesser)))
    await enforceAllowance(services, FURTHER_TRIES, email);
}

export async function signIn(
  services: Services,
  body: Credentials,
  address: string,
): Promise<OpenedSession> {
  await admitGuess(services, body.email, address);
  const { token, user } = await authOf(services)
    .api.signInEmail({ body })
    .catch(refuseWith(new Problem("unauthenticated", "That email and password don't match.")));
  return { token, userId: await ensureUser(services, user) };
}

export async function signUp(
  services: Services,
  body: Credentials & { name: string },
): Promise<OpenedSession> {
  const taken = "That email already has an account. Sign in instead.";
  const { token, user } = await authOf(services)
    .api.signUpEmail({ body })
    .catch(refuseWith(new Problem("invalid", taken, { email: taken })));
  // Null only when addresses must be verified first.
  return { token: token as string, userId: await ensureUser(services, user) };
}
