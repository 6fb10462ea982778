import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { ReactElement } from "react";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { ToggleRow } from "@/components/common/ToggleRow";
import { useProvince } from "@/hooks/use-province";
import { useShelfUpdates } from "@/hooks/use-shelf-updates";
import { loadShelf } from "@/lib/load-shelf";
import { joinFacts } from "@/lib/wine-words";
import { shelfSwitched } from "@/store/shelf";
import { usePhoneDispatch, usePhoneState, type PhoneState } from "@/store/store";

function describeShelf({
  codes,
  bytes,
  checkedAt,
}: NonNullable<PhoneState["shelf"]["kept"]>): string {
  if (codes === 0) return "We have no barcodes for this province's wines yet.";
  const day = new Date(checkedAt).toLocaleDateString("en-CA", { dateStyle: "medium" });
  const size = bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} KB` : `${(bytes / 1e6).toFixed(1)} MB`;
  return joinFacts(`${codes.toLocaleString("en-CA")} barcodes`, size, `Updated ${day}`);
}

export function ShelfSettings(): ReactElement {
  const dispatch = usePhoneDispatch();
  const province = useProvince();
  const { wanted, kept } = usePhoneState((state) => state.shelf);
  const { isFetching } = useShelfUpdates();
  const missing = isFetching
    ? "Downloading…"
    : "Not downloaded yet. It will be once we can connect.";

  function turn(on: boolean): void {
    dispatch(shelfSwitched(on));
    if (!on) void loadShelf().then(({ dropShelf }) => dropShelf());
  }
  return (
    <Section title="With no signal">
      <ToggleRow
        title={`Keep ${PROVINCE_FACTS[province].name}'s shelf on this phone`}
        detail="Any bottle on it opens with its score and price, even in a basement."
        value={wanted}
        onChange={turn}
      />
      <Muted role="status">
        {!wanted
          ? "Only the wines that you have viewed will open."
          : kept?.province === province
            ? describeShelf(kept)
            : missing}
      </Muted>
    </Section>
  );
}
