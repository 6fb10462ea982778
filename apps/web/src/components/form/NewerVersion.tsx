import type { Named } from "@wrs/schemas/admin/collection";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { inFull } from "@/lib/format";
import type { Entries, FormField } from "./fields";

function inWords(field: FormField, value: unknown): string {
  if (Array.isArray(value)) return value.map((item) => inWords(field, item)).join(", ");
  if (typeof value === "boolean") return value ? "yes" : "no";
  if (!value) return "empty";
  if (typeof value === "object")
    return field.parts ? Object.values(value).join(" ") : inFull(value as Named);
  return field.options?.find(([option]) => option === value)?.[1] ?? String(value);
}

export function NewerVersion({
  fields,
  entries,
  accept,
}: {
  fields: FormField[];
  entries: Entries;
  accept: () => void;
}): ReactElement {
  return (
    <Callout tone="caution">
      <p className="font-medium">Someone else saved this while you had it open.</p>
      {fields.map((field) => (
        <p key={field.name} className="line-clamp-4">
          {field.label} is now: {inWords(field, entries[field.name])}
        </p>
      ))}
      <p>If you go on, the fields that you changed keep your text and the others take theirs.</p>
      <Button variant="outline" size="small" onClick={accept}>
        Go on with my changes
      </Button>
    </Callout>
  );
}
