import type { CellarSource } from "@wrs/schemas/cellar";
import { useRouter } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { SyncedList } from "@/components/account/SyncedList";
import { ActionButton } from "@/components/common/ActionButton";
import { Choices } from "@/components/common/Choices";
import { Notice } from "@/components/common/Notice";
import { SearchField } from "@/components/common/SearchField";
import { Sideways } from "@/components/common/Sideways";
import { selectEntries } from "@/store/holdings-selectors";
import { usePhoneState } from "@/store/store";
import { CellarSummary } from "./CellarSummary";
import { EntryRow } from "./EntryRow";
import { LostNotes } from "./LostNotes";
import { searchEntries } from "./search-entries";
import { SOURCE_CHOICES } from "./entry-words";

const FILTERS = [{ value: null, label: "All" }, ...SOURCE_CHOICES];

export function CellarList(): ReactElement {
  const { navigate } = useRouter();
  const entries = usePhoneState(selectEntries);
  const [source, setSource] = useState<CellarSource | null>(null);
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const shown = useMemo(
    () => searchEntries(entries, query).filter((entry) => !source || entry.source === source),
    [entries, source, query],
  );

  const controls = entries.length > 0 && (
    <>
      <CellarSummary entries={shown} />
      <SearchField label="Search your cellar" value={typed} onChange={setTyped} />
      <Sideways>
        <Choices label="Source" options={FILTERS} value={source} onChange={setSource} />
      </Sideways>
    </>
  );
  return (
    <SyncedList
      rows={shown}
      keyOf={({ id }) => id}
      renderRow={(entry) => <EntryRow entry={entry} />}
      header={
        <>
          <LostNotes />
          {controls}
        </>
      }
      empty={
        controls ? (
          <Notice icon="magnify" title="Nothing matches" message="Try fewer words, or All." />
        ) : (
          <Notice
            icon="bottle-wine-outline"
            title="Your cellar is empty"
            message="Scan a bottle or search for it, then choose “Add to cellar”."
          >
            <ActionButton onPress={() => navigate("/scan")}>Scan a bottle</ActionButton>
          </Notice>
        )
      }
    />
  );
}
