import { photoFileEndpoint } from "@wrs/schemas/photo";
import { readSignedPhoto } from "@/outside/photos";
import type { Router } from "./router";

export function photoRoutes({ on, services }: Router): void {
  on(photoFileEndpoint, async ({ params, query, c }) => {
    const jpeg = await readSignedPhoto(services, params.key, query.expires, query.signature);
    return c.body(jpeg, 200, {
      "content-type": "image/jpeg",
      "cache-control": "private, max-age=3600",
    });
  });
}
