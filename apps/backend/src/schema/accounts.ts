import type { Province } from "@wrs/schemas/province";
import type { Generated } from "kysely";
import type { Flag } from "./columns";

export interface AccountTables {
  /** Better Auth writes these two; only the columns that we read are listed. */
  authLogins: { id: string; email: string; name: string };
  authSessions: { id: string; token: string; userId: string; expiresAt: string | Date };
  users: {
    id: string;
    /** The login; null once the user has asked for deletion. */
    authSubject: string | null;
    handle: string;
    province: Province;
    role: Generated<"user" | "editor">;
    notifyVintage: Generated<Flag>;
    notifySale: Generated<Flag>;
    createdAt: string;
    deletionRequestedAt: string | null;
  };
  /** A photo without a user belongs to the catalogue. */
  photos: { key: string; userId: string | null; createdAt: string };
}
