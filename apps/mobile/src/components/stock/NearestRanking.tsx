import { countOf } from "@wrs/rules/text";
import { NEAREST_RADIUS_KM, type NearestStores } from "@wrs/schemas/store";
import type { ReactElement } from "react";
import { Text } from "react-native-paper";
import { Notice } from "@/components/common/Notice";
import { Tag } from "@/components/common/Tag";
import { RankedStores } from "./RankedStores";

export function NearestRanking({ origin, wines, stores }: NearestStores): ReactElement {
  if (stores.length === 0) {
    return (
      <Notice
        icon="store-off-outline"
        title={`No store within ${NEAREST_RADIUS_KM} km has these wines`}
        message="We know only the stock that stores report. Try another postal code."
      />
    );
  }
  const names = wines.map(({ name, vintage }) => (vintage ? `${name} ${vintage}` : name));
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
