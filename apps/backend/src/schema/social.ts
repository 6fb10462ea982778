import type { AlertKind } from "@wrs/schemas/alert";
import type { Generated } from "kysely";

export interface SocialTables {
  likes: {
    userId: string;
    wineId: number;
    createdAt: string;
    /** The newest vintage that was already in stores when the wine was liked. */
    knownVintage: Generated<number>;
    /** The family's running sales in every province when it was last looked at, as JSON. */
    knownSales: Generated<string>;
    /** When to look for news next: empty for at once, null for not until the family changes. */
    checkAt: Generated<string | null>;
    /** Counts those changes, so that one during a look is not missed. */
    changes: Generated<number>;
  };
  alerts: {
    id: string;
    userId: string;
    wineId: number;
    kind: AlertKind;
    state: Generated<"unread" | "read">;
    /** What happened, in the words of that day. Null on the first release's alerts. */
    headline: string | null;
    detail: string | null;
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
