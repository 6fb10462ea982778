import type { videoCollection } from "@wrs/schemas/admin/content";
import { v7 } from "uuid";
import { claimVersion, deleteSeen } from "@/database/versions";
import type { CollectionQueries } from "./collection";
import { smallTablePage } from "./tables";

export const videoQueries: CollectionQueries<typeof videoCollection> = {
  async list({ db }, query) {
    const videos = await db.selectFrom("videos").selectAll().orderBy("id", "desc").execute();
    const rows = videos.map((video) => ({ ...video, sample: video.sample === 1 }));
    return smallTablePage(rows, query, ["title"]);
  },

  async add({ trx, now }, video) {
    const id = v7();
    await trx
      .insertInto("videos")
      .values({ ...video, id, createdAt: now.toISOString() })
      .execute();
    return id;
  },

  async save({ trx }, { id, version }, video) {
    await claimVersion(trx, "videos", { id }, version);
    await trx.updateTable("videos").set(video).where("id", "=", id).execute();
  },

  remove: ({ trx }, seen) => deleteSeen(trx, "videos", seen),
};
