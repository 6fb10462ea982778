import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { SignedInOnly } from "@/components/account/SignedInOnly";
import { EntryForm } from "@/components/cellar/EntryForm";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { selectHoldings } from "@/store/holdings-selectors";
import { usePhoneState } from "@/store/store";

function Entry({ id }: { id: string }): ReactElement {
  const current = usePhoneState((state) => selectHoldings(state).entries[id]);
  // If another phone deletes the entry meanwhile, the form stays, and saving brings it back.
  const [entry, setEntry] = useState(current);
  if (current && current !== entry) setEntry(current);
  return entry ? (
    <EntryForm entry={entry} />
  ) : (
    <Notice icon="bottle-wine-outline" title="That entry isn't in your cellar" />
  );
}

export default function CellarEntryEdit(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page scrolls={false} title="Cellar entry">
      <SignedInOnly>
        <Entry key={id} id={id} />
      </SignedInOnly>
    </Page>
  );
}
