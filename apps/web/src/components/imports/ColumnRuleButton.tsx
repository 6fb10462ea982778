import { patternSchema, wordSchema, type ColumnSource } from "@wrs/schemas/import-mapping";
import type { ReactElement } from "react";
import { z } from "zod";
import type { FormField } from "@/components/form/fields";
import { FormButton } from "@/components/form/FormButton";
import { headerOptions } from "./header-options";

interface Props {
  label: string;
  headers: string[];
  source: string | ColumnSource;
  onChange: (source: string | ColumnSource) => void;
}

const ruleSchema = z.object({
  first: z.string(),
  second: z.string(),
  pattern: patternSchema,
  values: z.array(z.object({ from: wordSchema, to: wordSchema })),
  default: wordSchema,
  cents: z.boolean(),
});

const STEPS: FormField[] = [
  {
    name: "pattern",
    label: "Keep the part that matches",
    hint: "A regular expression, or its first group. (\\d+)$ keeps the digits at the end of a link.",
  },
  {
    name: "values",
    label: "Replace whole values",
    parts: [
      { name: "from", label: "The file says" },
      { name: "to", label: "Read it as" },
    ],
  },
  { name: "default", label: "When nothing is left, use" },
  { name: "cents", label: "It is an amount in cents: 1995 for $19.95", kind: "check" },
];

/** Edits how one column is worked out from the file's cells. */
export function ColumnRuleButton({ label, headers, source, onChange }: Props): ReactElement {
  const rule = typeof source === "string" ? { from: source } : source;
  const [first, second, ...others] = [rule.from ?? []].flat();
  const options = [["", "None"] as const, ...headerOptions(headers, first, second)];
  const values = Object.entries(rule.values ?? {}).map(([from, to]) => ({ from, to }));

  function apply(entered: z.input<typeof ruleSchema>): void {
    const from = [entered.first, entered.second, ...others].filter(Boolean);
    const steps = Object.entries({
      from: from.length > 1 ? from : from[0],
      pattern: entered.pattern,
      values: entered.values[0] && Object.fromEntries(entered.values.map((v) => [v.from, v.to])),
      default: entered.default,
      cents: entered.cents,
    }).filter(([, value]) => value);
    const onlyHeader = steps.length === 1 && from.length === 1;
    onChange(onlyHeader ? from[0]! : Object.fromEntries(steps));
  }

  return (
    <FormButton
      variant="ghost"
      label="Rule"
      title={`Rule for ${label}`}
      description="The steps apply in this order. The preview shows the result."
      fields={[
        { name: "first", label: "Read from", options, half: true },
        { name: "second", label: "Or, where that is blank", options, half: true },
        ...STEPS,
      ]}
      record={{ ...rule, first, second, values }}
      schema={ruleSchema}
      send={async (entered) => ({ ok: true, data: apply(entered) })}
      submitLabel="Apply"
      done={null}
    />
  );
}
