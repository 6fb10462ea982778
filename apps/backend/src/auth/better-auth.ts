import { betterAuth } from "better-auth";
import { isAPIError } from "better-auth/api";
import { perServices } from "@/services";
import { publicUrlOf } from "@/settings";
import type { Problem } from "@/utils/problem";

const SESSION_SECONDS = 90 * 24 * 3600;

/** Called only from our own routes, which bound the input, limit the rate and set no cookie. */
export const authOf = perServices(({ db, engine, secret, settings }) =>
  betterAuth({
    secret,
    baseURL: publicUrlOf(settings),
    database: { db, type: engine },
    emailAndPassword: { enabled: true },
    user: { modelName: "authLogins" },
    session: { modelName: "authSessions", expiresIn: SESSION_SECONDS },
    account: { modelName: "authCredentials" },
    verification: { modelName: "authVerifications" },
    telemetry: { enabled: false },
    logger: { disabled: true },
  }),
);

/** For `catch`: words Better Auth's refusal as ours, and lets a fault through. */
export function refuseWith(problem: Problem): (error: unknown) => never {
  return (error) => {
    throw isAPIError(error) && error.statusCode < 500 ? problem : error;
  };
}
