import type { AnyFieldApi } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { FieldEntry } from "@/components/common/FieldEntry";
import { ToggleRow } from "@/components/common/ToggleRow";

/** A year on a number pad, which has no letters for NV. */
export function VintageEntry({ field }: { field: AnyFieldApi }): ReactElement {
  return (
    <>
      <FieldEntry field={field} label="Vintage (optional)" inputMode="numeric" />
      <ToggleRow
        title="Non-vintage (NV)"
        value={/^nv$/i.test(field.state.value as string)}
        onChange={(nonVintage) => field.handleChange(nonVintage ? "NV" : "")}
      />
    </>
  );
}
