import { SEARCH_SORTS, type SearchSort } from "@wrs/schemas/search";
import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { Choices } from "@/components/common/Choices";
import { Muted } from "@/components/common/Muted";
import { Sheet } from "@/components/common/Sheet";

const LABELS: Record<SearchSort, string> = {
  match: "Best match",
  score: "Highest score",
  price: "Lowest price",
  vintage: "Newest vintage",
};
const OPTIONS = SEARCH_SORTS.map((sort) => ({ value: sort, label: LABELS[sort] }));

interface Props {
  value: SearchSort;
  /** There is nothing to match without them. */
  hasWords: boolean;
  onChange: (sort: SearchSort) => void;
}

export function SearchOrder({ value, hasWords, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const options = OPTIONS.filter((option) => hasWords || option.value !== "match");
  const choose = (sort: SearchSort): void => {
    onChange(sort);
    setOpen(false);
  };
  return (
    <>
      <ActionButton
        mode="outlined"
        icon="sort"
        accessibilityLabel={`Sort: ${LABELS[value]}`}
        onPress={() => setOpen(true)}
      >
        {LABELS[value]}
      </ActionButton>
      <Sheet title="Sort by" open={open} onClose={() => setOpen(false)}>
        <Choices label="Sort by" options={options} value={value} onChange={choose} />
        <Muted>Wines with no score, price or year come last.</Muted>
      </Sheet>
    </>
  );
}
