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
    provinceChosen: user.provinceChosen === 1,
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
  account.provinceChosen ||= choices.province !== undefined;
  await db
    .updateTable("users")
    .set({
      province: account.province,
      provinceChosen: toFlag(account.provinceChosen),
      notifyVintage: toFlag(account.notifyVintage),
      notifySale: toFlag(account.notifySale),
    })
    .where("id", "=", user.id)
    .execute();
  return account;
}
