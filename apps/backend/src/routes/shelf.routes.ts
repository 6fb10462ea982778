import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import { shelfEndpoint } from "@wrs/schemas/shelf";
import { currentShelf } from "@/controllers/shelf/shelf.controller";
import type { Router } from "./router";

const SHELVES = { name: "shelf", count: 30, seconds: 60 };
const HEADERS = { "content-type": "application/json", "cache-control": "no-store" };

export function shelfRoutes({ on, services }: Router): void {
  on(
    shelfEndpoint,
    async ({ c, query }) => {
      const { gzipped, ...facts } = await currentShelf(services, query.province);
      if (facts.edition === query.edition) return { ...facts, shelf: null };
      return c.req.header("accept-encoding")?.includes("gzip")
        ? c.body(gzipped, 200, { ...HEADERS, "content-encoding": "gzip" })
        : c.body(await promisify(gunzip)(gzipped), 200, HEADERS);
    },
    { rate: SHELVES },
  );
}
