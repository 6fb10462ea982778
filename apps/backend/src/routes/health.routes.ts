import { healthEndpoint } from "@wrs/schemas/endpoint";
import { pingDatabase } from "@/controllers/health.controller";
import type { Router } from "./router";

export function healthRoutes({ on, services }: Router): void {
  on(healthEndpoint, async () => {
    await pingDatabase(services.db);
    return { status: "ready" as const };
  });
}
