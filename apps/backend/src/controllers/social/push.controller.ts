import { setTimeout as pause } from "node:timers/promises";
import {
  fetchReceipts,
  MESSAGES_PER_REQUEST,
  RECEIPTS_PER_REQUEST,
  sendMessages,
  type Ticket,
} from "@/outside/expo-push";
import type { Services } from "@/services";
import { headlineOf } from "./alert-words";

const MAX_ATTEMPTS = 10;
/** Keeps us under Expo's 600 messages a second. */
const PAUSE_MS = 200;
const RECEIPT_MINUTES = { ready: 15, gone: 24 * 60 };

function inMinutes({ now }: Services, minutes: number): string {
  return new Date(now().getTime() + minutes * 60_000).toISOString();
}

async function dropIfUnregistered({ db }: Services, token: string, ticket?: Ticket): Promise<void> {
  if (ticket?.details?.error === "DeviceNotRegistered")
    await db.deleteFrom("pushTokens").where("token", "=", token).execute();
}

/** Whether more may be waiting. */
async function sendChunk(services: Services, url: string): Promise<boolean> {
  const { db } = services;
  const sentAt = inMinutes(services, 0);
  const due = await db
    .selectFrom("pushes")
    .innerJoin("alerts", "alerts.id", "alertId")
    .innerJoin("wines", "wines.id", "wineId")
    .innerJoin("families", "families.id", "familyId")
    .select(["pushes.id", "alertId", "token", "attempts", "uuid", "name"])
    .select(["kind", "headline", "detail"])
    .where("dueAt", "<=", sentAt)
    .orderBy("dueAt")
    .limit(MESSAGES_PER_REQUEST)
    .execute();
  if (due.length === 0) return false;
  // Taken off first: after a crash the alert is still in the inbox, and no push comes twice.
  await db
    .deleteFrom("pushes")
    .where(
      "id",
      "in",
      due.map(({ id }) => id),
    )
    .execute();
  const tickets = await sendMessages(
    url,
    due.map(({ token, name, alertId, uuid, ...alert }) => ({
      to: token,
      title: name.slice(0, 200),
      body: [headlineOf(alert), alert.detail].filter(Boolean).join(". "),
      data: { alertId, wineId: uuid },
    })),
  );
  for (const [position, { alertId, token, attempts }] of due.entries()) {
    const ticket = tickets === "later" ? undefined : tickets[position];
    await dropIfUnregistered(services, token, ticket);
    if (
      !(await db
        .selectFrom("pushTokens")
        .select("token")
        .where("token", "=", token)
        .executeTakeFirst())
    )
      continue;
    if (ticket?.id) {
      await db.insertInto("pushTickets").values({ id: ticket.id, token, sentAt }).execute();
    } else if (
      (!ticket || ticket.details?.error === "MessageRateExceeded") &&
      attempts < MAX_ATTEMPTS
    ) {
      await db
        .insertInto("pushes")
        .values({
          alertId,
          token,
          attempts: attempts + 1,
          dueAt: inMinutes(services, 2 ** attempts),
        })
        .execute();
    }
  }
  return tickets !== "later";
}

export async function sendPushes(services: Services): Promise<void> {
  const url = services.settings.EXPO_PUSH_URL;
  if (!url) return void (await services.db.deleteFrom("pushes").execute());
  while (await sendChunk(services, url)) await pause(PAUSE_MS);
}

export async function readReceipts(services: Services): Promise<void> {
  const { db, settings } = services;
  await db
    .deleteFrom("pushTickets")
    .where("sentAt", "<", inMinutes(services, -RECEIPT_MINUTES.gone))
    .execute();
  const ready = await db
    .selectFrom("pushTickets")
    .selectAll()
    .where("sentAt", "<=", inMinutes(services, -RECEIPT_MINUTES.ready))
    .limit(RECEIPTS_PER_REQUEST)
    .execute();
  if (!settings.EXPO_PUSH_URL || ready.length === 0) return;
  const receipts = await fetchReceipts(
    settings.EXPO_PUSH_URL,
    ready.map(({ id }) => id),
  );
  if (receipts === "later") return;
  for (const { id, token } of ready.filter(({ id }) => id in receipts)) {
    await dropIfUnregistered(services, token, receipts[id]);
    await db.deleteFrom("pushTickets").where("id", "=", id).execute();
  }
}
