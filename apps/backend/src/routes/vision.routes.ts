import { labelMatchEndpoint, photoScanEndpoint } from "@wrs/schemas/vision";
import { matchLabel } from "@/controllers/labels/label-match.controller";
import { answerPhotoScan, codeInPhoto } from "@/controllers/scan/photo-scan.controller";
import { queuePhoto } from "@/vision/photo-queue";
import type { Router } from "./router";

const PHOTO_SCANS = { name: "photo-scan", count: 40, seconds: 60 };
const LABEL_MATCHES = { name: "label-match", count: 30, seconds: 60 };

export function visionRoutes({ on, services }: Router): void {
  on(
    photoScanEndpoint,
    async ({ form: { photo }, query, visitor }) => {
      // The outside lookup waits on the network, so it holds no place in the queue.
      const code = await queuePhoto(services, visitor, photo, async () =>
        codeInPhoto(services, new Uint8Array(await photo.arrayBuffer())),
      );
      return answerPhotoScan(services, code, query.province);
    },
    { rate: PHOTO_SCANS },
  );

  on(
    labelMatchEndpoint,
    async ({ form: { photo }, query, visitor }) => ({
      candidates: await queuePhoto(services, visitor, photo, async () =>
        matchLabel(services, new Uint8Array(await photo.arrayBuffer()), query.province),
      ),
    }),
    { rate: LABEL_MATCHES },
  );
}
