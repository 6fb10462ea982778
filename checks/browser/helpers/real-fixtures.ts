import { newInstallation, type Installation } from "../../support/built-server";
import { loadRealFiles } from "../../support/real-catalogue";
import { hasRealData } from "../../support/real-data";
import { test as base } from "./fixtures";

/** `realBackend` serves BC's, the LCBO's and the SAQ's prices and the reviews. A worker's tests share it. */
export const test = base.extend<object, { realBackend: Installation & { url: string } }>({
  realBackend: [
    async ({}, use) => {
      base.skip(!hasRealData, "REAL_DATA_DIR is absent");
      const installation = newInstallation();
      await loadRealFiles(installation);
      const { url } = await installation.serve();
      await use({ ...installation, url });
      await installation.remove();
    },
    { scope: "worker", timeout: 300_000 },
  ],
});
