import type { Province } from "@wrs/schemas/province";
import type { Generated } from "kysely";
import type { Flag } from "./columns";

export interface AccountTables {
  /** Better Auth writes these four; only the columns that we read are listed. */
  authLogins: { id: string; email: string; name: string };
  authSessions: { id: string; token: string; userId: string; expiresAt: string | Date };
  authCredentials: { userId: string };
  authVerifications: { value: string; expiresAt: string | Date };
  users: {
    id: string;
    /** The login; null once the user has asked for deletion. */
    authSubject: string | null;
    handle: string;
    province: Province;
    /** 0 until the user's first phone has given theirs. */
    provinceChosen: Generated<Flag>;
    role: Generated<"user" | "editor">;
    notifyVintage: Generated<Flag>;
    notifySale: Generated<Flag>;
    /** Counts changes to the user's cellar and lists. */
    revision: Generated<number>;
    createdAt: string;
    deletionRequestedAt: string | null;
    /** The login that asked for deletion, which goes too unless it is used again. */
    formerLogin: string | null;
  };
  /** Outlasts a deleted user, so that their phones and a restore hear of it. A hash of their id. */
  deletedUsers: { digest: string };
  /** A photo without a user belongs to the catalogue. */
  photos: { key: string; userId: string | null; createdAt: string };
}
