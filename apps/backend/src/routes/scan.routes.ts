import { scanEndpoint } from "@wrs/schemas/scan";
import { answerScan, productCodeOr422 } from "@/controllers/scan/scan.controller";
import type { Router } from "./router";

export function scanRoutes({ on, services }: Router): void {
  on(scanEndpoint, ({ query }) =>
    answerScan(services, productCodeOr422(query.code, query.format), query.province),
  );
}
