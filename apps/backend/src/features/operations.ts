import { backupCommands } from "@/commands/backup.command";
import { healthRoutes } from "@/routes/health.routes";
import { photoRoutes } from "@/routes/photos.routes";
import type { Feature } from "./feature";

export const operationsFeature: Feature = {
  routes: [healthRoutes, photoRoutes],
  commands: [backupCommands],
};
