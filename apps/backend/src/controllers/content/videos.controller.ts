import type { Video, VideoPage } from "@wrs/schemas/content";
import type { Selectable } from "kysely";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import { pageOf } from "@/utils/paging";
import { foundOr404 } from "@/utils/problem";

function presentVideo(video: Selectable<Tables["videos"]>): Video {
  const { id, title, url, durationSec, sample } = video;
  return { id, title, url, durationSec, sample: sample === 1 };
}

/** Ids begin with the time at which they were made, so they give the order. */
export async function newestVideos(db: Db, count: number, before?: string): Promise<VideoPage> {
  const rows = await db
    .selectFrom("videos")
    .selectAll()
    .$if(before !== undefined, (query) => query.where("id", "<", before!))
    .orderBy("id", "desc")
    .limit(count + 1)
    .execute();
  return pageOf(rows.map(presentVideo), count, ({ id }) => id);
}

export async function findVideo(db: Db, id: string): Promise<Video> {
  const video = await db.selectFrom("videos").selectAll().where("id", "=", id).executeTakeFirst();
  return presentVideo(foundOr404(video, "video"));
}
