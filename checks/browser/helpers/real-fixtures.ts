import { newInstallation, type Installation } from "../../support/built-server";
import { loadRealFiles } from "../../support/real-catalogue";
import { hasRealData } from "../../support/real-data";
import { test as base } from "./fixtures";

type Served = Installation & { url: string };

/** `realBackend` serves BC's, the LCBO's and the SAQ's prices and the reviews. A worker's tests share it. */
export const test = base.extend<{ realBackend: Served }, { loadedOnce: Served | null }>({
  // A skip in a worker's fixture would mark only its first test, and pass the others unrun.
  async realBackend({ loadedOnce }, use) {
    base.skip(!loadedOnce, "REAL_DATA_DIR is absent");
    await use(loadedOnce!);
  },
  loadedOnce: [
    async ({}, use) => {
      if (!hasRealData) return use(null);
      const installation = newInstallation();
      await loadRealFiles(installation);
      const { url } = await installation.serve();
      await use({ ...installation, url });
      await installation.remove();
    },
    { scope: "worker", timeout: 300_000 },
  ],
});
