import {
  alertsEndpoint,
  pushTokenEndpoint,
  readAlertEndpoint,
  type PushData,
} from "@wrs/schemas/alert";
import { router } from "expo-router";
import { refreshEndpoints } from "@/hooks/use-endpoint";
import { pushPermission, pushToken, type PushPermission } from "@/platform/push";
import { callApi } from "./api";

/** Without permission, alerts stay in the app. */
export async function registerForPush(options: { ask: boolean }): Promise<PushPermission> {
  const permission = await pushPermission(options);
  // Expo can't be reached offline; the next launch tries again.
  const token = permission === "granted" && (await pushToken().catch(() => null));
  if (token) await callApi(pushTokenEndpoint, { body: { token } });
  return permission;
}

export async function openAlert({ alertId, wineId }: PushData): Promise<void> {
  router.push(`/wines/${wineId}`);
  await callApi(readAlertEndpoint, { params: { id: alertId } });
  await refreshEndpoints([alertsEndpoint]);
}
