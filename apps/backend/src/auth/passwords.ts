import { randomBytes } from "node:crypto";
import { AUTH_PREFIX } from "@wrs/schemas/account";
import { sendMail } from "@/outside/mail";
import type { Services } from "@/services";
import { publicUrlOf } from "@/settings";
import { Problem } from "@/utils/problem";
import { spendAllowance } from "@/utils/rate-limit";
import { authOf, refuseWith } from "./better-auth";
import { loginByEmail } from "./logins";
import { endAllSessions } from "./session";

export const RESET_PATH = `${AUTH_PREFIX}/reset`;
export const LINK_HOURS = 24;
const MAILS_PER_LOGIN = { name: "reset-mail", count: 3, seconds: 3600 };

const identifierOf = (token: string): string => `reset-password:${token}`;

/** A link that works once. Its host comes from the settings, never from a request. */
export async function passwordLink(services: Services, loginId: string): Promise<string> {
  const token = randomBytes(24).toString("base64url");
  const { internalAdapter } = await authOf(services).$context;
  await internalAdapter.createVerificationValue({
    identifier: identifierOf(token),
    value: loginId,
    expiresAt: new Date(Date.now() + LINK_HOURS * 3600_000),
  });
  return `${publicUrlOf(services.settings)}${RESET_PATH}?token=${token}`;
}

export async function mailPasswordLink(services: Services, email: string): Promise<void> {
  const login = await loginByEmail(services.db, email);
  if (!login || !(await spendAllowance(services, MAILS_PER_LOGIN, email))) return;
  await sendMail(services.settings, {
    to: email,
    subject: "Choose a new password for Wine Review Scanner",
    text: `Open this link within ${LINK_HOURS} hours to choose a new password:\n\n${await passwordLink(services, login.id)}\n\nIf you didn't ask for it, ignore this message.\n`,
  });
}

/** The login that a link is for, while the link still works. */
export async function loginOfLink(services: Services, token: string): Promise<string | undefined> {
  const { internalAdapter } = await authOf(services).$context;
  const link = await internalAdapter.findVerificationValue(identifierOf(token));
  return link && link.expiresAt > new Date() ? link.value : undefined;
}

/** Also signs the login out everywhere, and voids its other links. */
export async function setPassword(
  services: Services,
  token: string,
  newPassword: string,
): Promise<void> {
  const loginId = await loginOfLink(services, token);
  await authOf(services)
    .api.resetPassword({ body: { token, newPassword } })
    .catch(
      refuseWith(new Problem("invalid", "That link has expired or was used. Ask for a new one.")),
    );
  if (loginId) await endAllSessions(services.db, loginId);
}
