import { foldText } from "@wrs/rules/text";
import { columnsOf, type ImportColumn, type ImportKind } from "@wrs/schemas/import-mapping";

/** Makes "Sale Price", "sale_price" and "salePrice" one header. */
export function headerKey(header: string): string {
  return foldText(header).replaceAll(" ", "");
}

/** What other lists call our columns, in English and French, likeliest first. */
const COMMON_HEADERS: Partial<Record<ImportColumn, string>> = {
  sku: "sku no, sku number, item number, item no, item code, product number, product no, product code, product id, code saq, code produit, numéro de produit, no produit, ugs, item, code, id",
  name: "product name, wine name, item name, store name, title, wine, product, nom, nom du produit, nom du vin, titre, produit, vin",
  price: "regular price, retail price, list price, unit price, prix, prix régulier, prix de détail",
  barcode: "upc, ean, gtin, cup, upc code, code cup, code-barres, code à barres",
  producer: "winery, brand, maker, producteur, vigneron, marque",
  vintage: "year, millésime, année",
  style: "colour, color, wine type, type, category, couleur, type de vin, catégorie",
  country: "country of origin, origin, pays, pays d'origine",
  region: "appellation",
  grape: "grapes, variety, varietal, cépage, cépages",
  size_ml: "size, volume, bottle size, volume ml, ml, format, contenance",
  pack: "pack size, per pack, bottles, bouteilles",
  sale_price: "promo price, special price, final price, prix réduit, prix promo, prix soldé",
  sale_starts: "sale start, promo start, start date, début de la promotion, date de début",
  sale_ends: "sale end, promo end, end date, fin de la promotion, date de fin",
  bonus_points: "bonus, points bonis, points",
  note: "description, tasting note, tasting notes, note de dégustation",
  sugar_g_l: "sugar, residual sugar, sucre, taux de sucre",
  score: "points, rating, pointage, cote",
  text: "review, tasting note, tasting notes, description, notes, texte, commentaire",
  reviewer: "critic, taster, taster name, author, critique, auteur, dégustateur",
  published: "review date, date, date de publication",
  store: "store number, store no, store id, store code, succursale, no succursale, magasin, id",
  lat: "latitude",
  lng: "longitude, long, lon",
  address: "street, street address, adresse",
  postal_code: "postcode, postal, zip, code postal",
  quantity: "qty, on hand, stock, inventory, count, quantité, inventaire",
  updated: "updated at, last updated, date, mise à jour",
};

/** Words that say what a longer header holds, such as "raw_ec_price". */
const TELLING_WORDS: Partial<Record<ImportColumn, RegExp>> = {
  sku: /\bsku\b/,
  sale_price: /\b(sale|promo|final) price\b/,
  price: /\b(price|prix)\b/,
  barcode: /\b(barcode|upc|ean|gtin)\b/,
  country: /\b(country|pays)\b/,
  region: /\bregion\b/,
  grape: /\b(grapes?|varietal|cepages?)\b/,
  size_ml: /\b(volume|ml)\b/,
  pack: /\bper pack\b/,
  note: /\btasting ?notes?\b/,
  sugar_g_l: /\bsugar (g|gm|grams)\b/,
};

function namesOf(column: ImportColumn): string[] {
  return COMMON_HEADERS[column]?.split(", ") ?? [];
}

export function commonHeaders(kind: ImportKind): string[] {
  return columnsOf(kind).flatMap(namesOf);
}

/** A guess at the header for each of the columns. Only an editor may take one up. */
export function suggestColumns(
  columns: ImportColumn[],
  headers: string[],
): Partial<Record<ImportColumn, string>> {
  const free = new Map(headers.map((header) => [headerKey(header), header]));
  const suggested: Partial<Record<ImportColumn, string>> = {};
  function suggest(column: ImportColumn, key?: string): void {
    if (key === undefined || suggested[column] || !columns.includes(column)) return;
    suggested[column] = free.get(key);
    free.delete(key);
  }
  for (const column of columns)
    suggest(
      column,
      namesOf(column)
        .map(headerKey)
        .find((key) => free.has(key)),
    );
  for (const [column, words] of Object.entries(TELLING_WORDS)) {
    const told = [...free].filter(([, header]) => words.test(foldText(header)));
    suggest(column as ImportColumn, told.sort(([a], [b]) => a.length - b.length)[0]?.[0]);
  }
  return suggested;
}
