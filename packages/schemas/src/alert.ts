import { z } from "zod";
import { defineEndpoint, doneSchema } from "./endpoint";
import { byIdSchema, instantSchema, uuidSchema } from "./fields";
import { provinceQuerySchema } from "./province";
import { wineSummarySchema } from "./wine";

const alertSchema = z.object({
  id: uuidSchema,
  kind: z.enum(["new_vintage", "sale"]),
  state: z.enum(["unread", "read"]),
  headline: z.string().describe("What happened"),
  detail: z.string().nullable().describe("The year, size and price, as they were that day"),
  createdAt: instantSchema,
  wine: wineSummarySchema,
});
export type WineAlert = z.infer<typeof alertSchema>;
export type AlertKind = WineAlert["kind"];

/** What a push carries, so that tapping it can open the wine. */
export const pushDataSchema = z.object({ alertId: uuidSchema, wineId: uuidSchema });
export type PushData = z.infer<typeof pushDataSchema>;

export const alertsEndpoint = defineEndpoint({
  method: "get",
  path: "/me/alerts",
  summary: "The alert inbox, newest first",
  query: provinceQuerySchema.extend({ cursor: uuidSchema.optional() }),
  response: z.object({ items: z.array(alertSchema), nextCursor: z.string().nullable() }),
});

export const readAlertEndpoint = defineEndpoint({
  method: "post",
  path: "/me/alerts/{id}/read",
  summary: "Marks an alert as read",
  params: byIdSchema,
  response: doneSchema,
});

export const pushTokenEndpoint = defineEndpoint({
  method: "put",
  path: "/me/push-token",
  summary: "Sets or clears the Expo push token of this sign-in",
  body: z.object({
    token: z
      .string()
      .regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/, "That isn't an Expo push token.")
      .nullable(),
  }),
  response: doneSchema,
});
