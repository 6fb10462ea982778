import { bodyOf, isSaved, type FormField } from "@/components/form/fields";
import { WINE_FIELD } from "@/components/form/Picker";
import type { RecordLayout } from "@/components/form/RecordDialog";
import { Card, Section } from "@/components/ui/card";
import { BOTTLE_FIELDS } from "@/components/wines/wine-fields";
import { PricePreview, type TypedListing } from "./PricePreview";

const TERMS: FormField[] = [
  { name: "priceCents", label: "Regular price ($)", kind: "money" },
  {
    name: "seenOn",
    label: "Seen on",
    kind: "day",
    hint: "Left blank, a changed price is dated today.",
  },
  { name: "saleCents", label: "Sale price ($)", kind: "money" },
  { name: "bonusPoints", label: "Bonus points", kind: "number" },
  { name: "validFrom", label: "First day of sale and points", kind: "day" },
  {
    name: "validTo",
    label: "Last day",
    kind: "day",
    hint: "They run through this day. Blank for no end.",
  },
];

export function priceForm(retailer: FormField): RecordLayout {
  const fields: FormField[] = [
    WINE_FIELD,
    retailer,
    { name: "sku", label: "SKU", half: true, lockedIf: isSaved },
    ...TERMS.map((field) => ({ ...field, half: true })),
    ...BOTTLE_FIELDS,
    { name: "priceEndsOn", label: "Last day of the regular price", kind: "day", half: true },
    { name: "delisted", label: "Delisted: the retailer no longer sells it", kind: "check" },
  ];
  return {
    fields,
    aside: (entries) => (
      <Section title="What shoppers see today">
        <Card className="space-y-3 bg-background p-4">
          <PricePreview listing={bodyOf(fields, entries) as unknown as TypedListing} />
        </Card>
      </Section>
    ),
  };
}
