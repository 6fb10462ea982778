import { countOf } from "@wrs/rules/text";
import { keptByEndpoint } from "@wrs/schemas/admin/wines";
import type { ReactElement } from "react";
import { useRead } from "@/hooks/use-api";

/** What deleting a wine, or one year of it, does to those who hold it. */
export function DeletingNote({ id, years }: { id: string; years: "all" | "this" }): ReactElement {
  const { data, error } = useRead(keptByEndpoint, { params: { id }, query: { years } });
  const { cellars = 0, shoppingLists = 0, curatedLists = [] } = data ?? {};
  const holders = [
    cellars && countOf(cellars, "cellar"),
    shoppingLists && countOf(shoppingLists, "shopping list"),
  ].filter(Boolean);
  const held = holders[0]
    ? `It is in ${holders.join(" and ")}, where it will stay, marked as removed.`
    : "No cellar or shopping list holds it.";
  return (
    <>
      Its {years === "all" && "vintages, "}barcodes, labels and stock go with it. This can&apos;t be
      undone.
      <span className="mt-2 block font-medium text-foreground">
        {data ? held : (error?.message ?? "Looking in cellars and lists…")}
        {curatedLists[0] && ` It leaves Home's "${curatedLists.join('", "')}".`}
      </span>
    </>
  );
}
