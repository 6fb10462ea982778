import { betterAuth } from "better-auth";
import { bearer } from "better-auth/plugins/bearer";
import { perServices } from "@/services";
import { publicUrlOf } from "@/settings";

const SESSION_SECONDS = 90 * 24 * 3600;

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
    plugins: [bearer({ requireSignature: true })],
    // Its limiter trusts a header that clients can forge, and counts per process.
    rateLimit: { enabled: false },
    telemetry: { enabled: false },
    logger: { disabled: true },
  }),
);
