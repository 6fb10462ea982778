import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { SearchPage } from "@wrs/schemas/search";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Notice } from "@/components/common/Notice";
import { Section } from "@/components/common/Section";
import { WineRow } from "@/components/wine/WineRow";
import { useProvince } from "@/hooks/use-province";
import { describeNarrowing, type Narrowing } from "./narrowing";

interface Props {
  page: SearchPage | undefined;
  narrowing: Narrowing;
  onNarrow: (narrowing: Narrowing) => void;
}

/** Why a search has no results, and what to try. */
export function NothingFound({ page, narrowing, onNarrow }: Props): ReactElement {
  const router = useRouter();
  const province = PROVINCE_FACTS[useProvince()].name;
  if (page?.nearest) {
    return (
      <>
        <Muted>No wine has all of those words. These are the nearest matches, closest first.</Muted>
        {page.nearest.map((wine) => (
          <Section key={wine.id} flush>
            <WineRow wine={wine} />
          </Section>
        ))}
      </>
    );
  }
  if (page?.stockUnknown) {
    return (
      <Notice
        icon="storefront-outline"
        title="Stock is unknown"
        message={`We have no counts from stores in ${province} for these wines. They may well be on the shelf.`}
      >
        <ActionButton mode="outlined" onPress={() => onNarrow({ ...narrowing, inStock: false })}>
          Show them anyway
        </ActionButton>
      </Notice>
    );
  }
  return describeNarrowing(narrowing).length > 0 ? (
    <Notice icon="filter-off-outline" title="No wines match" message="Try fewer filters.">
      <ActionButton mode="outlined" onPress={() => onNarrow({})}>
        Clear filters
      </ActionButton>
    </Notice>
  ) : (
    <Notice icon="magnify" title="No wines found" message="Check the spelling, or try fewer words.">
      <ActionButton mode="outlined" onPress={() => router.push("/submit")}>
        Submit a wine
      </ActionButton>
    </Notice>
  );
}
