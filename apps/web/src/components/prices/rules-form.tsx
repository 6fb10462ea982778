import { STANDARD_ML } from "@wrs/rules/price/size";
import { retailerRulesSchema } from "@wrs/schemas/retailer-rules";
import type { ReactElement } from "react";
import { bodyOf, isSaved, type Entries, type FormField } from "@/components/form/fields";
import type { RecordLayout } from "@/components/form/RecordDialog";
import { Card, Section } from "@/components/ui/card";
import { TillSlip } from "./TillSlip";

const YES_NO = {
  kind: "maybe",
  half: true,
  options: [
    ["", "Not known"],
    ["yes", "Yes"],
    ["no", "No"],
  ],
} as const;

const FIELDS: FormField[] = [
  { name: "retailer", label: "Retailer", shownIf: () => false },
  { name: "effectiveFrom", label: "First day", kind: "day", half: true, lockedIf: isSaved },
  { name: "timeZone", label: "Time zone", hint: "Sales end at its midnight.", half: true },
  {
    name: "taxes",
    label: "Taxes on wine",
    parts: [
      { name: "name", label: "Name" },
      { name: "percent", label: "Percent", kind: "number" },
    ],
  },
  {
    name: "deposits",
    label: "Deposit per bottle",
    hint: "The largest size that a bottle reaches applies.",
    parts: [
      { name: "fromMl", label: "From size (mL)", kind: "number" },
      { name: "cents", label: "Deposit ($)", kind: "money" },
    ],
  },
  { name: "includesTax", label: "Shelf price includes tax", ...YES_NO },
  { name: "includesDeposit", label: "Shelf price includes deposit", ...YES_NO },
  { name: "programme", label: "Loyalty programme", kind: "textOrNull", half: true },
  { name: "confirmed", label: "Confirmed: show shoppers a till estimate", kind: "check" },
];

function example(entries: Entries): ReactElement {
  const rules = retailerRulesSchema.safeParse(bodyOf(FIELDS, entries)).data;
  return (
    <Section title={`Example: one ${STANDARD_ML} mL bottle`}>
      <Card className="bg-background p-4">
        {rules ? (
          <TillSlip shelfCents={1999} rules={rules} bottle={{ sizeMl: STANDARD_ML, pack: 1 }} />
        ) : (
          "Complete the rules to see it."
        )}
      </Card>
    </Section>
  );
}

export const RULES_FORM: RecordLayout = {
  description: "When a rate changes, add a set from that day. Edit a set only to correct it.",
  fields: FIELDS,
  aside: example,
};
