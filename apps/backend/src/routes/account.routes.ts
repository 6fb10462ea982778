import {
  changeMeEndpoint,
  deleteMeEndpoint,
  meEndpoint,
  signOutEndpoint,
} from "@wrs/schemas/account";
import { DONE } from "@wrs/schemas/endpoint";
import { endSession } from "@/auth/session";
import { changeAccount, presentAccount } from "@/controllers/accounts/account.controller";
import { requestDeletion } from "@/controllers/accounts/deletion.controller";
import type { Router } from "./router";

export function accountRoutes({ on, services }: Router): void {
  on(meEndpoint, async ({ user }) => presentAccount(user));
  on(changeMeEndpoint, ({ user, body }) => changeAccount(services.db, user, body));
  on(signOutEndpoint, async ({ user }) => {
    await endSession(services.db, user.sessionId);
    return DONE;
  });
  on(deleteMeEndpoint, async ({ user }) => {
    await requestDeletion(services, user.id);
    return DONE;
  });
}
