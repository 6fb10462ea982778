import {
  alertsEndpoint,
  pushTokenEndpoint,
  readAlertEndpoint,
  type PushData,
} from "@wrs/schemas/alert";
import { router } from "expo-router";
import { refreshEndpoints } from "@/hooks/use-endpoint";
import { reportFault } from "@/platform/crash-reports";
import { pushPermission, pushToken, type PushPermission } from "@/platform/push";
import { callApi } from "./api";

/** Without permission, alerts stay in the app. After `failed`, the next launch or Settings tries again. */
export async function registerForPush(options: {
  ask: boolean;
}): Promise<PushPermission | "failed"> {
  const permission = await pushPermission(options);
  if (permission !== "granted") return permission;
  const token = await pushToken().catch(reportFault);
  const saved = token && (await callApi(pushTokenEndpoint, { body: { token } })).ok;
  return saved ? permission : "failed";
}

export async function openAlert({ alertId, wineId }: PushData): Promise<void> {
  router.push(`/wines/${wineId}`);
  await callApi(readAlertEndpoint, { params: { id: alertId } });
  await refreshEndpoints([alertsEndpoint]);
}
