import {
  alertsEndpoint,
  pushTokenEndpoint,
  readAlertEndpoint,
  type PushData,
} from "@wrs/schemas/alert";
import { router } from "expo-router";
import { refreshEndpoints } from "@/hooks/use-endpoint";
import { pushToken } from "@/platform/push";
import { callApi } from "./api";

export async function registerForPush({ ask }: { ask: boolean }): Promise<void> {
  // Expo can't be reached offline; the next launch tries again.
  const token = await pushToken(ask).catch(() => null);
  if (token) await callApi(pushTokenEndpoint, { body: { token } });
}

export async function openAlert({ alertId, wineId }: PushData): Promise<void> {
  router.push(`/wines/${wineId}`);
  await callApi(readAlertEndpoint, { params: { id: alertId } });
  await refreshEndpoints([alertsEndpoint]);
}
