import type { FamilySheet } from "@wrs/schemas/admin/wines";
import type { TableFilter, TableSource } from "@/components/table/use-table-query";

export interface FamilyScoped {
  /** Narrows the table to one wine's family. */
  family?: FamilySheet;
}

/** On a wine's page a table holds that family's rows; elsewhere it has a search box and filters. */
export function familyScope(
  family: FamilySheet | undefined,
  search: string,
  filters: TableFilter[] = [],
): Omit<TableSource<never>, "endpoint"> {
  return family ? { fixed: { wineId: family.id } } : { search, filters };
}
