import { comparePrices } from "@wrs/backend/controllers/wines/price-comparison.controller";
import { winesByBarcode } from "@wrs/backend/controllers/wines/wines.controller";
import { openServices } from "@wrs/backend/services";
import { readSettings } from "@wrs/backend/settings";
import { groupBy } from "@wrs/rules/group-by";
import { rankProvinces, standingOf } from "@wrs/rules/price/comparable";
import { expect, onTestFinished, test } from "vitest";
import { newInstallation } from "../support/built-server";
import { loadRealFiles } from "../support/real-catalogue";
import { hasRealData } from "../support/real-data";

test.skipIf(!hasRealData)(
  "every scan of a wine that two boards sell shows both in Across Canada",
  async () => {
    const installation = newInstallation();
    await loadRealFiles(installation, "bc", "lcbo", "saq");
    const services = await openServices(readSettings(installation.env));
    onTestFinished(() => services.close().then(installation.remove));
    const rows = await services.db
      .selectFrom("listings")
      .innerJoin("wines", "wines.id", "wineId")
      .innerJoin("families", "families.id", "familyId")
      .innerJoin("retailers", "retailers.id", "retailerId")
      .select(["familyKey", "province", "gtin"])
      .execute();

    const tally = {
      barcodes: rows.filter(({ gtin }) => gtin).length,
      shared: 0,
      scans: 0,
      withLine: 0,
    };
    for (const [familyKey, listings] of groupBy(rows, (row) => row.familyKey)) {
      const provinces = [...new Set(listings.map(({ province }) => province))].sort();
      for (const { gtin } of listings.filter((row) => row.gtin && provinces.length > 1)) {
        tally.shared++;
        for (const province of provinces) {
          const wines = await winesByBarcode(services, gtin, province);
          const wine = wines.find((each) => each.familyKey === familyKey);
          const { acrossCanada } = await comparePrices(services, wine.id, province, gtin);
          expect(acrossCanada.map((price) => price.province).sort()).toEqual(provinces);
          expect(acrossCanada.find((price) => price.province === province)).toMatchObject(
            wine.price,
          );
          tally.scans++;
          if (standingOf(rankProvinces(acrossCanada, wine.scannedSize), province, Date.now()))
            tally.withLine++;
        }
      }
    }
    console.info("Across Canada:", tally);
    expect(tally.shared).toBeGreaterThan(100);
  },
  120_000,
);
