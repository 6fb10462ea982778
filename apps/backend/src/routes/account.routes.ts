import {
  changeMeEndpoint,
  deleteMeEndpoint,
  meEndpoint,
  signOutEndpoint,
  userDeletedEndpoint,
} from "@wrs/schemas/account";
import { DONE } from "@wrs/schemas/endpoint";
import { requestDeletion, wasDeleted } from "@/auth/deleted-users";
import { endSession } from "@/auth/session";
import { changeAccount, presentAccount } from "@/controllers/accounts/account.controller";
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
  on(userDeletedEndpoint, async ({ params }) => ({
    deleted: await wasDeleted(services.db, params.id),
  }));
}
