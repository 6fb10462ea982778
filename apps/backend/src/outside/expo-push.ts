import type { PushData } from "@wrs/schemas/alert";
import { z } from "zod";

export const MESSAGES_PER_REQUEST = 100;
export const RECEIPTS_PER_REQUEST = 1000;
const TIMEOUT_MS = 10_000;

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: PushData;
}

const ticketSchema = z.object({
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).optional(),
});
const answerSchema = z.object({
  data: z.union([z.array(ticketSchema), z.record(z.string(), ticketSchema)]),
});
export type Ticket = z.infer<typeof ticketSchema>;

/** Tickets by position or receipts by id; "later" when another try can help. */
async function post(url: string, body: unknown): Promise<Record<string, Ticket> | "later"> {
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => null);
  if (!response || response.status === 429 || response.status >= 500) return "later";
  if (!response.ok) throw new Error(`Expo refused a push request with status ${response.status}.`);
  return Object.fromEntries(Object.entries(answerSchema.parse(await response.json()).data));
}

export function sendMessages(baseUrl: string, messages: PushMessage[]): ReturnType<typeof post> {
  return post(`${baseUrl}/--/api/v2/push/send`, messages);
}

export function fetchReceipts(baseUrl: string, ids: string[]): ReturnType<typeof post> {
  return post(`${baseUrl}/--/api/v2/push/getReceipts`, { ids });
}
