import { dropExpiredSessions } from "@/auth/session";
import { emptyDeletedEntries } from "@/controllers/cellar.controller";
import { removeDeletedUsers } from "@/controllers/deletion.controller";
import { accountPageRoutes } from "@/routes/account-pages.routes";
import { accountRoutes } from "@/routes/account.routes";
import { cellarRoutes } from "@/routes/cellar.routes";
import { signInRoutes } from "@/routes/sign-in.routes";
import type { Feature } from "./feature";

const HOUR_SECONDS = 3600;

export const accountsFeature: Feature = {
  routes: [signInRoutes, accountPageRoutes, accountRoutes, cellarRoutes],
  jobs: [
    { name: "deleted-users", everySeconds: HOUR_SECONDS, run: removeDeletedUsers },
    { name: "deleted-entries", everySeconds: 24 * HOUR_SECONDS, run: emptyDeletedEntries },
    { name: "expired-sessions", everySeconds: 24 * HOUR_SECONDS, run: dropExpiredSessions },
  ],
};
