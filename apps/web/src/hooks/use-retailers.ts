import { retailerChoicesEndpoint } from "@wrs/schemas/admin/retailers";
import { isSaved, type FormField } from "@/components/form/fields";
import type { TableFilter } from "@/components/table/use-table-query";
import { useRead } from "./use-api";

/** The menu of retailers, as a form's field and as a table's filter. */
export function useRetailers(): { field: FormField; filter: TableFilter } {
  const retailers = useRead(retailerChoicesEndpoint, {}).data?.items ?? [];
  const options = retailers.map(
    ({ slug, name, province }) => [slug, `${name} (${province})`] as const,
  );
  const menu = { name: "retailer", label: "Retailer" };
  return {
    field: {
      ...menu,
      kind: "textOrNull",
      options: [["", "Choose…"], ...options],
      half: true,
      lockedIf: isSaved,
    },
    filter: { ...menu, options: [["", "All retailers"], ...options] },
  };
}
