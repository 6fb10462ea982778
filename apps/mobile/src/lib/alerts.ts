import type { InfiniteData } from "@tanstack/react-query";
import {
  alertsEndpoint,
  pushTokenEndpoint,
  readAlertEndpoint,
  type PushData,
  type WineAlert,
} from "@wrs/schemas/alert";
import { router } from "expo-router";
import { reportFault } from "@/platform/crash-reports";
import { pushPermission, pushToken, type PushPermission } from "@/platform/push";
import { alertOpened, alertReadSent } from "@/store/read-alerts";
import { store } from "@/store/store";
import { callApi } from "./api";
import { queryClient } from "./query-client";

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

function withRead<Page extends { items: WineAlert[] }>(page: Page, id: string): Page {
  const items = page.items.map((alert) => (alert.id === id ? { ...alert, state: "read" } : alert));
  return { ...page, items };
}

/** Tells the server of the alerts that were opened. Those that it can't be told of wait for the next call. */
export async function sendAlertReads(): Promise<void> {
  for (const id of store.getState().readAlerts) {
    const outcome = await callApi(readAlertEndpoint, { params: { id } });
    if (!outcome.ok && outcome.error.code !== "not_found") return;
    queryClient.setQueriesData<InfiniteData<{ items: WineAlert[] }>>(
      { queryKey: [alertsEndpoint.path] },
      (inbox) => inbox && { ...inbox, pages: inbox.pages.map((page) => withRead(page, id)) },
    );
    store.dispatch(alertReadSent(id));
  }
}

export async function openAlert({ alertId, wineId }: PushData): Promise<void> {
  router.push(`/wines/${wineId}`);
  store.dispatch(alertOpened(alertId));
  await sendAlertReads();
}
