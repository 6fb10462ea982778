import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { restoreBackup, writeBackup } from "@/backup/backup";
import { startBackend } from "./backend";

/** A backend that can be backed up, and restored between a stop and a start. */
export async function startRestorable() {
  const first = await startBackend();
  const { settings } = first.services;
  const backend = {
    ...first,
    async backUp() {
      const folder = join(settings.DATA_DIR, `backup-${randomUUID()}`);
      await writeBackup(settings, folder);
      return folder;
    },
    async restore(folder: string) {
      await backend.services.close();
      try {
        await restoreBackup(settings, folder);
      } finally {
        const { stop } = backend;
        const next = await startBackend({ env: first.environment });
        Object.assign(backend, next, { stop: () => next.stop().then(stop) });
      }
    },
    async signInAgain(user) {
      const request = { method: "POST", body: JSON.stringify(user) };
      const { token } = await (
        await backend.app.request("/api/auth/sign-in/email", request)
      ).json();
      return { ...user, token, call: backend.clientFor(token) };
    },
  };
  return backend;
}
