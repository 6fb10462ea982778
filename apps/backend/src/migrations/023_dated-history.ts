import { ddl } from "./ddl";

const addDates = (table: string): string =>
  `alter table ${table} add column validFrom text; alter table ${table} add column validTo text;`;

const datesOfListing = (column: string): string =>
  `(select l.${column} from listings l where l.id = priceHistory.listingId)`;

// Only a listing's present sale still has its dates. Search prices a wine with several listings anew.
export const datedHistory = ddl(`
  ${addDates("priceHistory")} ${addDates("undoPriceHistory")}
  update priceHistory set validFrom = ${datesOfListing("validFrom")}, validTo = ${datesOfListing("validTo")}
  where saleCents is not null
    and seenOn = (select max(h.seenOn) from priceHistory h where h.listingId = priceHistory.listingId)
    and saleCents = ${datesOfListing("saleCents")};
  insert into staleFamilies (familyId)
  select distinct w.familyId from wines w
  where w.id in (select wineId from listings group by wineId having count(*) > 1)
  on conflict do nothing;
`);
