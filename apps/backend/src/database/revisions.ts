import { foundOr404 } from "@/utils/problem";
import type { Db } from "./open";

/** On PostgreSQL this also locks the user's row, so their changes commit in the order of their revisions. */
export async function nextRevision(
  trx: Db,
  userId: string,
): Promise<{ revision: number; deletionRequestedAt: string | null }> {
  const user = await trx
    .updateTable("users")
    .set((eb) => ({ revision: eb("revision", "+", 1) }))
    .where("id", "=", userId)
    .returning(["revision", "deletionRequestedAt"])
    .executeTakeFirst();
  return foundOr404(user, "account");
}
