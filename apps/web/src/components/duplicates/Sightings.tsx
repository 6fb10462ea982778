import { markDifferences } from "@wrs/rules/catalogue/differing-words";
import { formatCents } from "@wrs/rules/price/money";
import { describeSize } from "@wrs/rules/price/size";
import type { PairSide, Sighting } from "@wrs/schemas/admin/duplicates";
import Link from "next/link";
import type { ReactElement } from "react";
import { Detailed } from "@/components/ui/card";
import { nameFamily, winePath } from "@/components/wines/WineLink";
import { dotted } from "@/lib/format";

/** A name, with the words that another lacks marked. */
export function MarkedName({ name, against }: { name: string; against: string }): ReactElement {
  return (
    <>
      {markDifferences(name, against).map(({ text, differs }, place) =>
        differs ? (
          <mark key={place} className="rounded-sm bg-caution/20 px-0.5 font-bold text-inherit">
            {text}
          </mark>
        ) : (
          text
        ),
      )}
    </>
  );
}

function factsOf(sighting: Sighting): string {
  const { source, sku, year, priceCents, score } = sighting;
  const vintage = /^\d/.test(year) && year;
  return priceCents === null
    ? dotted(`Review by ${source}`, vintage, `${score} points`)
    : dotted(`${source} ${sku}`, vintage, describeSize(sighting), formatCents(priceCents));
}

/** Where a wine is listed and reviewed. A name is repeated only where it isn't the title. */
export function Sightings({
  of: { title, sightings, moreSightings },
}: {
  of: Pick<PairSide, "title" | "sightings" | "moreSightings">;
}): ReactElement {
  return (
    <ul className="space-y-1 text-xs font-normal">
      {sightings.map((sighting, place) => (
        <li key={place}>
          {factsOf(sighting)}
          {sighting.name !== title && (
            <div className="text-muted-foreground">“{sighting.name}”</div>
          )}
        </li>
      ))}
      {sightings.length === 0 && <li className="text-muted-foreground">No price or review</li>}
      {moreSightings > 0 && <li className="text-muted-foreground">And {moreSightings} more</li>}
    </ul>
  );
}

export function WineSide({ wine, against }: { wine: PairSide; against: string }): ReactElement {
  return (
    <div className="space-y-1.5 md:w-72">
      <Detailed detail={nameFamily(wine).detail}>
        <Link href={winePath(wine.id)} className="link">
          <MarkedName name={wine.title} against={against} />
        </Link>
      </Detailed>
      <Sightings of={wine} />
    </div>
  );
}
