import { unknownCodesEndpoint } from "@wrs/schemas/admin/unknown-codes";
import { DONE } from "@wrs/schemas/endpoint";
import { reportChoiceEndpoint, scanEndpoint } from "@wrs/schemas/scan";
import { listUnknownCodes } from "@/controllers/admin/unknown-codes.controller";
import { reportChoice } from "@/controllers/scan/choices.controller";
import { answerScan, productCodeOr422 } from "@/controllers/scan/scan.controller";
import type { Router } from "./router";

const CHOICES = { name: "scan-choice", count: 20, seconds: 60 };

export function scanRoutes({ on, services }: Router): void {
  on(scanEndpoint, ({ query }) =>
    answerScan(services, productCodeOr422(query.code, query.format), query.province),
  );
  on(
    reportChoiceEndpoint,
    ({ params, body }) => reportChoice(services, params.id, body).then(() => DONE),
    { rate: CHOICES },
  );
  on(unknownCodesEndpoint, ({ query }) => listUnknownCodes(services.db, query));
}
