import type { HomeList } from "@wrs/schemas/content";
import type { WineSummary } from "@wrs/schemas/wine";
import { Fragment, useState, type ReactElement } from "react";
import { Choices } from "@/components/common/Choices";
import { Muted } from "@/components/common/Muted";
import { Sideways } from "@/components/common/Sideways";

const CHOOSERS: Record<HomeList["chosenBy"], string> = {
  editor: "Chosen by our editors",
  rule: "Picked automatically, by score and price",
  sample: "A sample list",
};

interface Props {
  lists: HomeList[];
  children: (wines: WineSummary[]) => ReactElement;
}

/** One of a kind's lists at a time, with who chose its wines. */
export function ListChooser({ lists, children }: Props): ReactElement {
  const [wanted, setWanted] = useState(0);
  const place = wanted < lists.length ? wanted : 0;
  const list = lists[place];
  if (!list) return <Muted>Nothing to rank here yet. Try another tab or province.</Muted>;
  const options = lists.map(({ title }, value) => ({ value, label: title }));
  const chooser = CHOOSERS[list.chosenBy];
  return (
    <>
      {lists.length > 1 && (
        <Sideways>
          <Choices label="List" options={options} value={place} onChange={setWanted} />
        </Sideways>
      )}
      <Muted>{lists.length > 1 ? chooser : `${list.title} · ${chooser}`}</Muted>
      <Fragment key={place}>{children(list.wines)}</Fragment>
    </>
  );
}
