import type { Services } from "@/services";
import { authOf } from "./better-auth";
import { ensureUser, loginByEmail } from "./logins";
import { passwordLink } from "./passwords";
import { endAllSessions } from "./session";

/**
 * Makes an editor and returns the link that sets their password. Anyone can sign up with any
 * address, so a login that exists keeps its data but loses its password and sessions.
 */
export async function addEditor(services: Services, email: string): Promise<string> {
  const { internalAdapter } = await authOf(services).$context;
  const login =
    (await loginByEmail(services.db, email)) ??
    (await internalAdapter.createUser({ email, name: "editor" }, { method: "admin" }));
  const userId = await ensureUser(services, login);
  await services.db.transaction().execute(async (trx) => {
    await trx.deleteFrom("authCredentials").where("userId", "=", login.id).execute();
    await endAllSessions(trx, login.id);
    await trx.updateTable("users").set({ role: "editor" }).where("id", "=", userId).execute();
  });
  return passwordLink(services, login.id);
}
