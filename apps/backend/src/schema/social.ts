import type { AlertKind } from "@wrs/schemas/alert";
import type { Generated } from "kysely";

export interface SocialTables {
  likes: {
    userId: string;
    wineId: number;
    createdAt: string;
    /** The newest vintage that was already in stores when the wine was liked. */
    knownVintage: Generated<number>;
    /** The running sales that the user has been told of, as JSON. */
    knownSales: Generated<string>;
  };
  alerts: {
    id: string;
    userId: string;
    wineId: number;
    kind: AlertKind;
    state: Generated<"unread" | "read">;
    createdAt: string;
  };
  follows: { followerId: string; followeeId: string };
  /** A token ends with its session, so a phone that signed out hears nothing. */
  pushTokens: { token: string; userId: string; sessionId: string };
  /** Messages waiting to be sent. */
  pushes: {
    id: Generated<number>;
    alertId: string;
    token: string;
    dueAt: string;
    attempts: Generated<number>;
  };
  /** Sent messages whose receipts are still to be read. */
  pushTickets: { id: string; token: string; sentAt: string };
}
