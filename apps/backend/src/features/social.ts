import { raiseAllAlerts } from "@/controllers/raise-alerts.controller";
import { readReceipts, sendPushes } from "@/jobs/push";
import { alertRoutes } from "@/routes/alerts.routes";
import { friendRoutes } from "@/routes/friends.routes";
import type { Feature } from "./feature";

export const socialFeature: Feature = {
  routes: [alertRoutes, friendRoutes],
  jobs: [
    { name: "raise-alerts", everySeconds: 60, run: raiseAllAlerts },
    { name: "send-pushes", everySeconds: 20, run: sendPushes },
    { name: "read-push-receipts", everySeconds: 60, run: readReceipts },
  ],
};
