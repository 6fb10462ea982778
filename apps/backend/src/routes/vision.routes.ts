import { API_PREFIX } from "@wrs/schemas/endpoint";
import { labelMatchEndpoint, photoScanEndpoint } from "@wrs/schemas/vision";
import { matchLabel } from "@/controllers/labels/label-match.controller";
import { answerPhotoScan, codeInPhoto } from "@/controllers/scan/photo-scan.controller";
import { createPhotoQueue } from "@/middleware/photo-queue";
import type { Router } from "./router";

const PHOTO_SCANS = { name: "photo-scan", count: 40, seconds: 60 };
const LABEL_MATCHES = { name: "label-match", count: 30, seconds: 60 };

export function visionRoutes({ on, app, services }: Router): void {
  const barcodes = createPhotoQueue(2);
  app.post(API_PREFIX + photoScanEndpoint.path, barcodes.admit);
  on(
    photoScanEndpoint,
    async ({ form, query }) => {
      // The outside lookup waits on the network, so it holds no place in the queue.
      const code = await barcodes.run(form.photo, (photo) => codeInPhoto(services, photo));
      return answerPhotoScan(services, code, query.province);
    },
    { rate: PHOTO_SCANS },
  );

  const labels = createPhotoQueue(1);
  app.post(API_PREFIX + labelMatchEndpoint.path, labels.admit);
  on(
    labelMatchEndpoint,
    async ({ form, query }) => ({
      candidates: await labels.run(form.photo, (photo) =>
        matchLabel(services, photo, query.province),
      ),
    }),
    { rate: LABEL_MATCHES },
  );
}
