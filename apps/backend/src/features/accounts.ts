import { dropExpiredSessions } from "@/auth/session";
import { accountCommands } from "@/commands/accounts.command";
import { removeDeletedUsers } from "@/controllers/deletion.controller";
import { accountPageRoutes } from "@/routes/account-pages.routes";
import { accountRoutes } from "@/routes/account.routes";
import { signInRoutes } from "@/routes/sign-in.routes";
import type { Feature } from "./feature";

const HOUR_SECONDS = 3600;

export const accountsFeature: Feature = {
  routes: [signInRoutes, accountPageRoutes, accountRoutes],
  jobs: [
    { name: "deleted-users", everySeconds: HOUR_SECONDS, run: removeDeletedUsers },
    { name: "expired-sessions", everySeconds: 24 * HOUR_SECONDS, run: dropExpiredSessions },
  ],
  commands: [accountCommands],
};
