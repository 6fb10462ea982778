import type { Mapping } from "@wrs/schemas/import-mapping";

/** The BC Liquor Distribution Branch's monthly list, as published. */
export const BC_PRICE_LIST: Mapping = {
  columns: {
    sku: "PRODUCT_SKU_NO",
    name: "PRODUCT_LONG_NAME",
    price: "PRODUCT_PRICE",
    barcode: "PRODUCT_BASE_UPC_NO",
    style: "ITEM_CLASS_NAME",
    country: {
      from: "PRODUCT_COUNTRY_ORIGIN_NAME",
      values: { "UNITED STATES OF AMERICA": "United States", "KOREA - SOUTH": "South Korea" },
    },
    region: {
      from: "ITEM_CLASS_NAME",
      pattern: "^Canada - (BC)",
      values: { BC: "British Columbia" },
    },
    size_ml: "PRODUCT_LITRES_PER_CONTAINER",
    pack: "PRD_CONTAINER_PER_SELL_UNIT",
  },
  keep: [{ from: "ITEM_CATEGORY_NAME", is: ["Wine"] }],
  skip: [{ from: "ITEM_CLASS_NAME", matches: "\\b(sake|mead|rice wine)\\b" }],
};

/** Only some editions have these. */
export const BC_DATE_COLUMNS = {
  price_starts: "PRICING_EFFECTIVE_DATE",
  price_ends: "PRICING_END_DATE",
};

/** We know what these hold, so a report need not name them as ignored. */
export const BC_UNUSED_HEADERS = [
  "SALES_CHANNEL_TYPE",
  "CUSTOMER_TYPE_CODE",
  "ITEM_SUBCATEGORY_NAME",
  "PRODUCT_ALCOHOL_PERCENT",
];
