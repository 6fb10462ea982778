import { patternSchema, type Mapping, type RowFilter } from "@wrs/schemas/import-mapping";
import type { ReactElement } from "react";
import { z } from "zod";
import { FormButton } from "@/components/form/FormButton";
import { Button } from "@/components/ui/button";
import { Card, Section } from "@/components/ui/card";
import { headerOptions } from "./header-options";

export type Filters = Pick<Mapping, "keep" | "skip">;
type Listed = RowFilter & { action: keyof Filters };

const ACTIONS = { keep: "Keep only rows where", skip: "Leave out rows where" };
const TESTS = { is: "is one of", matches: "matches", filled: "is not blank" };

const formSchema = z
  .object({
    action: z.enum(["keep", "skip"]),
    from: z.string(),
    test: z.enum(["is", "matches", "filled"]),
    is: z.string(),
    matches: patternSchema,
  })
  .superRefine((entered, context) => {
    if (entered.test !== "filled" && !entered[entered.test].trim())
      context.addIssue({ code: "custom", path: [entered.test], message: "This is needed." });
  });

function testOf({ is, matches }: Partial<RowFilter>): keyof typeof TESTS {
  return is ? "is" : matches ? "matches" : "filled";
}

function filterFrom({ action, from, test, is, matches }: z.input<typeof formSchema>): Listed {
  const tests = { is: { is: is.split("\n").filter(Boolean) }, matches: { matches }, filled: {} };
  return { action, from, ...tests[test] };
}

function FilterButton({
  headers,
  filter,
  onChange,
}: {
  headers: string[];
  filter?: Listed;
  onChange: (filter: Listed) => void;
}): ReactElement {
  return (
    <FormButton
      variant={filter ? "ghost" : "outline"}
      label={filter ? "Edit" : "Add a filter"}
      title="Row filter"
      fields={[
        { name: "action", label: "Action", options: Object.entries(ACTIONS) },
        {
          name: "from",
          label: "Column",
          options: headerOptions(headers, filter?.from),
          half: true,
        },
        { name: "test", label: "Test", options: Object.entries(TESTS), half: true },
        {
          name: "is",
          label: "Values",
          hint: "One on each line. Case and accents don't matter.",
          lines: 4,
          shownIf: ({ test }) => test === "is",
        },
        {
          name: "matches",
          label: "Pattern",
          hint: "A regular expression. sake|mead matches a cell with either word in it.",
          shownIf: ({ test }) => test === "matches",
        },
      ]}
      record={filter && { ...filter, test: testOf(filter), is: filter.is?.join("\n") }}
      schema={formSchema}
      send={async (entered) => ({ ok: true, data: onChange(filterFrom(entered)) })}
      submitLabel="Apply"
      done={null}
    />
  );
}

/** Which of a file's rows are read, such as only the wines of a list that has beer too. */
export function RowFilters({
  headers,
  filters,
  onChange,
}: {
  headers: string[];
  filters: Filters;
  onChange: (filters: Filters) => void;
}): ReactElement {
  const listed = (["keep", "skip"] as const).flatMap((action) =>
    (filters[action] ?? []).map((filter): Listed => ({ ...filter, action })),
  );
  function replace(place: number, ...replacement: Listed[]): void {
    const changed: Required<Filters> = { keep: [], skip: [] };
    for (const { action, ...filter } of listed.toSpliced(place, 1, ...replacement))
      changed[action].push(filter);
    onChange(changed);
  }

  return (
    <Section
      title="Rows"
      action={
        <FilterButton headers={headers} onChange={(added) => replace(listed.length, added)} />
      }
    >
      <Card className="divide-y px-4">
        {listed.length === 0 && <p className="py-3 text-muted-foreground">Every row is read.</p>}
        {listed.map((filter, place) => (
          <div key={place} className="flex items-center py-2">
            <p className="flex-1 wrap-anywhere">
              {ACTIONS[filter.action]} <b className="font-medium">{filter.from}</b>{" "}
              {TESTS[testOf(filter)]}{" "}
              <b className="font-medium">{filter.is?.join(", ") ?? filter.matches}</b>
            </p>
            <FilterButton {...{ headers, filter }} onChange={(edited) => replace(place, edited)} />
            <Button variant="danger" size="small" onClick={() => replace(place)}>
              Remove
            </Button>
          </div>
        ))}
      </Card>
    </Section>
  );
}
