import type { Db } from "@/database/open";

export async function pingDatabase(db: Db): Promise<void> {
  await db.selectFrom("jobLeases").select("name").limit(1).execute();
}
