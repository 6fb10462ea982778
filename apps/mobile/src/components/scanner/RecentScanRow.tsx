import { printedDigits } from "@wrs/rules/barcode/gtin";
import type { ReactElement } from "react";
import { LinkRow } from "@/components/common/LinkRow";
import { Tag } from "@/components/common/Tag";
import { useOwnChoice } from "@/hooks/use-own-choice";
import type { ScanFlow } from "@/hooks/use-scan-flow";
import { useWine } from "@/hooks/use-wine";
import type { RecentScan } from "@/store/recent-scans";
import { ScannedWineRow } from "./ScannedWineRow";

interface Props {
  scan: RecentScan;
  flow: ScanFlow;
}

const SHOPPING_TRIP_MS = 6 * 3_600_000;
const WITHOUT_A_WINE = {
  saved: { icon: "clock-outline", detail: "Saved until you reconnect" },
  choose: { icon: "call-split", detail: "Several wines share it. Choose yours." },
  unknown: { icon: "help-circle-outline", detail: "Not in our catalogue" },
  found: { icon: "barcode", detail: "Look it up again" },
} as const;

function CodeRow({ scan, flow }: Props): ReactElement {
  return scan.result === "label" ? (
    <LinkRow
      icon="image-outline"
      title="Found by its label"
      onPress={() => flow.openWine(scan.wineId)}
    />
  ) : (
    <LinkRow
      {...WITHOUT_A_WINE[scan.result]}
      title={printedDigits(scan.gtin)}
      onPress={() => flow.lookUp(scan)}
    />
  );
}

function FoundRow({ wineId, scan, flow }: Props & { wineId: string }): ReactElement {
  const { data: wine, priceKnown } = useWine(wineId, scan.gtin, SHOPPING_TRIP_MS);
  if (!wine) return <CodeRow scan={scan} flow={flow} />;
  return (
    <ScannedWineRow
      wine={wine}
      priceKnown={priceKnown}
      onPress={() => flow.openWine(wineId, scan.gtin)}
    >
      {!scan.wineId && <Tag tone="primary">Your choice</Tag>}
    </ScannedWineRow>
  );
}

export function RecentScanRow(props: Props): ReactElement {
  const chosen = useOwnChoice(props.scan.gtin);
  const wineId = props.scan.wineId ?? chosen;
  return wineId ? <FoundRow wineId={wineId} {...props} /> : <CodeRow {...props} />;
}
