import { countOf } from "@wrs/rules/text";
import { NEAREST_RADIUS_KM, type NearestStores } from "@wrs/schemas/store";
import type { ReactElement } from "react";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Notice } from "@/components/common/Notice";
import { Tag } from "@/components/common/Tag";
import { selectHoldings } from "@/store/holdings-selectors";
import { usePhoneState } from "@/store/store";
import { RankedStores } from "./RankedStores";

function nameOf({ name, vintage }: { name: string; vintage: number | null }): string {
  return vintage ? `${name} ${vintage}` : name;
}

function Ranking({ origin, wines, stores }: NearestStores): ReactElement {
  if (stores.length === 0) {
    return (
      <Notice
        icon="store-off-outline"
        title={`No store within ${NEAREST_RADIUS_KM} km has these wines`}
        message="We know only the stock that stores report. Try another postal code."
      />
    );
  }
  const names = wines.map(nameOf);
  return (
    <RankedStores title="Most of your wines first, then nearest" origin={origin} stores={stores}>
      {({ stocked, lacks }) => (
        <>
          <Tag
            tone={lacks.length === 0 ? "good" : "primary"}
          >{`Has ${stocked} of ${countOf(wines.length, "wine")}`}</Tag>
          {lacks.length > 0 && (
            <Text variant="bodyMedium" style={{ width: "100%" }}>
              Lacks {lacks.map((place) => names[place]).join(", ")}
            </Text>
          )}
        </>
      )}
    </RankedStores>
  );
}

export function NearestRanking(nearest: NearestStores): ReactElement {
  // Only a list's own copy still knows the name of a wine that has left the catalogue.
  const items = Object.values(usePhoneState(selectHoldings).items);
  return (
    <>
      {nearest.gone.map((id) => {
        const wine = items.find((item) => item.wine.id === id)?.wine;
        return (
          <Muted key={id}>
            {wine ? nameOf(wine) : "One wine"} is no longer in the catalogue, so it is left out.
          </Muted>
        );
      })}
      {nearest.wines.length > 0 && <Ranking {...nearest} />}
    </>
  );
}
