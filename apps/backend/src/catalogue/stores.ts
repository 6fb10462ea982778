import type { Stored } from "@wrs/schemas/admin/collection";
import type { Db } from "@/database/open";
import { claimVersion } from "@/database/versions";
import { removeRows } from "./writes";

/** Reads the whole stock table, since an index by store would double the time of every stock import. */
export async function removeStore(trx: Db, { id: uuid, version }: Stored): Promise<void> {
  const { id } = await claimVersion(trx, "stores", { uuid }, version);
  await removeRows(trx, "stock", { storeId: id });
  await trx.deleteFrom("stores").where("id", "=", id).execute();
}
