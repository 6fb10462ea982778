import type { TippedRetailer, Tips } from "@wrs/schemas/content";
import MarkdownIt from "markdown-it";
import type { Db } from "@/database/open";
import { foundOr404 } from "@/utils/problem";

const MAX_RETAILERS = 1000;

// Raw HTML stays text, and a picture would tell its host who is reading.
const markdown = new MarkdownIt({ html: false }).disable("image");
markdown.validateLink = (url) => /^https?:\/\//i.test(url);

export async function retailersWithTips(db: Db): Promise<TippedRetailer[]> {
  const retailers = await db
    .selectFrom("retailers")
    .select(["uuid as id", "name", "province", "board"])
    .where("tipsMarkdown", "<>", "")
    .orderBy("board", "desc")
    .orderBy("name")
    .limit(MAX_RETAILERS)
    .execute();
  return retailers.map((retailer) => ({ ...retailer, board: retailer.board === 1 }));
}

export async function tipsOf(db: Db, retailerUuid: string): Promise<Tips> {
  const retailer = await db
    .selectFrom("retailers")
    .select(["name", "tipsMarkdown"])
    .where("uuid", "=", retailerUuid)
    .executeTakeFirst();
  const { name, tipsMarkdown } = foundOr404(retailer, "retailer");
  return { name, html: markdown.render(tipsMarkdown) };
}
