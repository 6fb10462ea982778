import type { HomeList } from "@wrs/schemas/content";
import type { WineSummary } from "@wrs/schemas/wine";
import { Fragment, useState, type ReactElement } from "react";
import { Choices } from "@/components/common/Choices";
import { Muted } from "@/components/common/Muted";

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
  const chooser = list.automatic
    ? "From scores and prices, not an editor's choice"
    : "Chosen by our editors";
  return (
    <>
      {lists.length > 1 && (
        <Choices label="List" options={options} value={place} onChange={setWanted} />
      )}
      <Muted>{lists.length > 1 ? chooser : `${list.title} · ${chooser}`}</Muted>
      <Fragment key={place}>{children(list.wines)}</Fragment>
    </>
  );
}
