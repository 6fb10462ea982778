import type { Account, AccountChoices } from "@wrs/schemas/account";
import type { SignedInUser } from "@/auth/session";
import type { Db } from "@/database/open";
import { toFlag } from "@/schema/columns";

export function presentAccount(user: SignedInUser): Account {
  const { id, handle, email, role, province } = user;
  return {
    id,
    handle,
    email,
    role,
    province,
    notifyVintage: user.notifyVintage === 1,
    notifySale: user.notifySale === 1,
  };
}

export async function changeAccount(
  db: Db,
  user: SignedInUser,
  choices: Partial<AccountChoices>,
): Promise<Account> {
  const account = { ...presentAccount(user), ...choices };
  await db
    .updateTable("users")
    .set({
      province: account.province,
      notifyVintage: toFlag(account.notifyVintage),
      notifySale: toFlag(account.notifySale),
    })
    .where("id", "=", user.id)
    .execute();
  return account;
}
