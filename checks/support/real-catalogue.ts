import { join } from "node:path";
import type { Installation } from "./built-server";
import { YESTERDAY } from "./days";
import { realFile, ROOT } from "./real-data";

const mapping = (name: string): string[] => ["--mapping", join(ROOT, `docs/mappings/${name}.json`)];
const prices = (file: string, retailer: string, ...options: string[]): string[] => [
  ...["prices", realFile(file), "--retailer", retailer, "--as-of", YESTERDAY, ...options],
];

/** The arguments of `import` for each real file. */
export const REAL_IMPORTS = {
  bc: prices("bc-price-list/2026-01.csv", "bcliquor"),
  lcbo: prices("other-retailers/lcbo-2025.csv", "lcbo", ...mapping("lcbo-prices")),
  saq: prices("other-retailers/saq-2016.csv", "saq", ...mapping("saq-prices")),
  bcReviews: ["reviews", realFile("reviews/bc-2021.csv")],
  wineEnthusiast: [
    "reviews",
    realFile("reviews/wine-enthusiast.csv"),
    ...mapping("wine-enthusiast-reviews"),
  ],
};
export type RealImport = keyof typeof REAL_IMPORTS;

/** Imports the named files in order, or else all of them. */
export async function loadRealFiles(
  installation: Installation,
  ...names: RealImport[]
): Promise<void> {
  for (const name of names.length > 0 ? names : (Object.keys(REAL_IMPORTS) as RealImport[])) {
    const { status, stderr } = await installation.run("import", ...REAL_IMPORTS[name]);
    if (status !== 0) throw new Error(`The ${name} file was refused: ${stderr}`);
  }
}
