import { printedDigits } from "@wrs/rules/barcode/gtin";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import { perServices, type Services } from "@/services";
import { spendAllowance } from "@/utils/rate-limit";

export interface OutsideProduct {
  outsideTitle: string | null;
  outsideBrand: string | null;
}

export const NOTHING_OUTSIDE: OutsideProduct = { outsideTitle: null, outsideBrand: null };

const TIMEOUT_MS = 2000;
const READS_PER_MINUTE = 15;
const ONE_READ = { name: "barcode-source", count: 1, seconds: 60 };
const CACHE = { max: 20_000, ttl: 24 * 3_600_000 };

const wordsSchema = z
  .string()
  .transform((text) =>
    text
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim()
      .slice(0, 200),
  )
  .catch("");
const productSchema = z.object({
  product_name: wordsSchema,
  product_name_en: wordsSchema,
  product_name_fr: wordsSchema,
  brands: wordsSchema,
});
const hitSchema = z.object({ product: productSchema });
const FIELDS = Object.keys(productSchema.shape).join();

/** Each read holds its own slot for a minute. One shared counter would allow twice the limit across its reset. */
async function takeReadSlot(services: Services): Promise<boolean> {
  for (let slot = 0; slot < READS_PER_MINUTE; slot++)
    if (await spendAllowance(services, ONE_READ, String(slot))) return true;
  return false;
}

/** Undefined when the source was not asked. */
async function askSource(services: Services, gtin: string): Promise<OutsideProduct | undefined> {
  if (!(await takeReadSlot(services))) return undefined;
  const { BARCODE_SOURCE_URL, CONTACT_EMAIL, PUBLIC_URL } = services.settings;
  const code = printedDigits(gtin).length === 8 ? gtin.slice(6) : gtin.slice(1);
  const response = await fetch(`${BARCODE_SOURCE_URL}/api/v3/product/${code}?fields=${FIELDS}`, {
    headers: {
      "user-agent": `WineReviewScanner/1.0 (${CONTACT_EMAIL ?? PUBLIC_URL ?? "self-hosted"})`,
    },
    redirect: "error",
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) {
    await response.body?.cancel();
    if (response.status === 404) return NOTHING_OUTSIDE;
    throw new Error(`status ${response.status}`);
  }
  const { product } = hitSchema.parse(await response.json());
  return {
    outsideTitle:
      product.product_name || product.product_name_en || product.product_name_fr || null,
    outsideBrand: product.brands.split(",")[0]?.trim() || null,
  };
}

// In memory, because the source's licence keeps its data apart from the catalogue.
const answersOf = perServices(
  (services) =>
    new LRUCache<string, OutsideProduct>({
      ...CACHE,
      fetchMethod: (gtin) =>
        askSource(services, gtin).catch((error: Error) => {
          services.log.warn({ reason: error.message }, "barcode source failed");
          return undefined;
        }),
    }),
);

/** Hits and misses are cached, failures are not, and simultaneous lookups of a code share one request. */
export async function lookUpOutside(services: Services, gtin: string): Promise<OutsideProduct> {
  if (!services.settings.BARCODE_SOURCE_URL) return NOTHING_OUTSIDE;
  return (await answersOf(services).fetch(gtin)) ?? NOTHING_OUTSIDE;
}
