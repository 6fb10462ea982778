import { unformatted } from "@wrs/rules/catalogue/sku";
import { readDecimal } from "@wrs/rules/imports/values";
import { storeFieldsSchema } from "@wrs/schemas/store";
import type { z } from "zod";
import { retailerOf, type Importer } from "../importer";
import { checked, optionalText, requiredText } from "../reading/fields";
import type { Cells } from "../reading/mapping";
import { mergeFields, selectFields, stagedFields } from "../saving/merge-fields";
import { countRows, dropRepeats, noteExamples } from "../saving/staged";
import { q } from "../saving/statement";
import { STORES } from "../saving/targets";
import { uuidFor } from "../saving/workspace";

type StoreRow = z.infer<typeof storeFieldsSchema>;

function readStore(cells: Cells): StoreRow {
  return checked(storeFieldsSchema, {
    code: unformatted(requiredText(cells, "store", 60)),
    name: requiredText(cells, "name"),
    lat: readDecimal(requiredText(cells, "lat")),
    lng: readDecimal(requiredText(cells, "lng")),
    address: optionalText(cells, "address", 300),
    postalCode: optionalText(cells, "postal_code", 20),
  });
}

export const storeImporter: Importer<StoreRow> = {
  columns: {
    code: "text",
    name: "text",
    lat: "double precision",
    lng: "double precision",
    address: "text",
    postalCode: "text",
  },
  optional: { address: "address", postalCode: "postal_code" },
  read: (file, { tally }) => file.read(readStore, tally),
  prepare: (run) => dropRepeats(run, { key: ["code"], compared: STORES.values, what: "store" }),
  async save(run, journal) {
    const retailerId = retailerOf(run).id;
    const rows = q`staged s left join stores t on t.retailerId = ${retailerId} and t.code = s.code`;
    const given = stagedFields(STORES.values);
    const fields = await mergeFields(run, journal, STORES, { given, rows });
    const stores = q`select ${retailerId} as retailerId, s.code, s.line, ${uuidFor(q`s.line`)} as uuid, ${selectFields(fields)} from ${rows}`;
    await countRows(run, await journal.write(STORES, stores));
    await noteExamples<StoreRow>(run, journal, ({ code, address }) =>
      [`store ${code}`, address].filter(Boolean).join(", "),
    );
  },
};
