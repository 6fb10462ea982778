import type { Named } from "@wrs/schemas/admin/collection";
import { MAX_CURATED_WINES } from "@wrs/schemas/content";
import { ArrowUp, X } from "lucide-react";
import type { ReactElement } from "react";
import type { ControlProps } from "@/components/form/fields";
import { Picker } from "@/components/form/Picker";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Detailed } from "@/components/ui/card";
import { inFull } from "@/lib/format";

export function RankedWines({
  value: wines,
  onChange,
  ...labelling
}: ControlProps<Named[]>): ReactElement {
  function add(wine: Named | null): void {
    if (wine && !wines.some(({ id }) => id === wine.id)) onChange([...wines, wine]);
  }
  return (
    <>
      <ol>
        {wines.map((wine, place) => (
          <li key={wine.id} className="flex items-center gap-1">
            <span className="w-6 text-muted-foreground">{place + 1}.</span>
            <div className="min-w-0 flex-1 py-1 wrap-anywhere">
              <Detailed detail={wine.detail}>{wine.title}</Detailed>
            </div>
            <Button
              variant="ghost"
              size="icon"
              aria-label={`Move up ${inFull(wine)}`}
              disabled={place === 0}
              onClick={() => onChange(wines.toSpliced(place, 1).toSpliced(place - 1, 0, wine))}
            >
              <ArrowUp />
            </Button>
            <Button
              variant="danger"
              size="icon"
              aria-label={`Remove ${inFull(wine)}`}
              onClick={() => onChange(wines.toSpliced(place, 1))}
            >
              <X />
            </Button>
          </li>
        ))}
      </ol>
      {wines.length < MAX_CURATED_WINES ? (
        <Picker of="wine" {...labelling} value={null} onChange={add} />
      ) : (
        <Callout>
          A list holds at most {MAX_CURATED_WINES} wines. Remove one to add another.
        </Callout>
      )}
    </>
  );
}
