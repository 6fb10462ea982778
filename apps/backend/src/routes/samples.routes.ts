import { hasSampleShops } from "@/catalogue/retailers";
import { pageHeaders } from "@/middleware/page-headers.middleware";
import { messagePage } from "@/pages/account-page";
import { samplesPage } from "@/pages/samples-page";
import type { Router } from "./router";

export function sampleRoutes({ app, services }: Router): void {
  let page: Promise<string> | undefined;
  app.get("/samples", pageHeaders(), async (c) =>
    (await hasSampleShops(services.db))
      ? c.html(await (page ??= samplesPage()))
      : c.html(messagePage("No samples", "This server doesn't hold the sample catalogue."), 404),
  );
}
