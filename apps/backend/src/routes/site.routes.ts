import { existsSync } from "node:fs";
import { join } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import type { MiddlewareHandler } from "hono";
import { problemResponse } from "@/middleware/errors.middleware";
import { pageHeaders } from "@/middleware/page-headers.middleware";
import { BROWSER_APP_DIR, CONSOLE_DIR } from "@/utils/paths";
import { Problem } from "@/utils/problem";
import type { Router } from "./router";

const HASHED_FILE = /\/_(expo|next)\/static\/|\.[0-9a-f]{32}\./;

const cacheHeaders: MiddlewareHandler = async (c, next) => {
  await next();
  const immutable = HASHED_FILE.test(c.req.path) && c.res.ok;
  c.header("cache-control", immutable ? "public, max-age=31536000, immutable" : "no-cache");
};

/** The console and the browser version. Mounted last, so API requests never reach their middleware. */
export function siteRoutes({ app }: Router): void {
  app.all("/api/*", (c) => problemResponse(c, new Problem("not_found", "There is no such route.")));

  if (existsSync(CONSOLE_DIR)) {
    const files = serveStatic({
      root: CONSOLE_DIR,
      precompressed: true,
      rewriteRequestPath: (path) => path.slice("/admin".length),
    });
    // Next's static export starts itself with inline scripts.
    app.get("/admin/*", pageHeaders(["'unsafe-inline'"]), cacheHeaders, files, (c) =>
      c.text("There is no such page.", 404),
    );
  }
  app.get("*", pageHeaders(["'wasm-unsafe-eval'"]));
  if (existsSync(BROWSER_APP_DIR)) {
    const shell = serveStatic({ path: join(BROWSER_APP_DIR, "index.html") });
    app.get(
      "*",
      cacheHeaders,
      serveStatic({ root: BROWSER_APP_DIR, precompressed: true }),
      async (c, next) => (/\.\w+$/.test(c.req.path) ? c.notFound() : shell(c, next)),
    );
  }
}
