import { useState, type ReactElement } from "react";
import { ConfirmPrompt } from "@/components/common/ConfirmPrompt";
import { IconAction } from "@/components/common/IconAction";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { Section } from "@/components/common/Section";
import { BackToScanner } from "@/components/scanner/BackToScanner";
import { RecentScanRow } from "@/components/scanner/RecentScanRow";
import { ScanPrompts } from "@/components/scanner/ScanPrompts";
import { UnsentDrafts } from "@/components/submission/UnsentDrafts";
import { useScanFlow } from "@/hooks/use-scan-flow";
import { scansCleared } from "@/store/recent-scans";
import { usePhoneDispatch, usePhoneState } from "@/store/store";

export default function RecentScans(): ReactElement {
  const dispatch = usePhoneDispatch();
  const flow = useScanFlow();
  const scans = usePhoneState((state) => state.recentScans);
  const [clearing, setClearing] = useState(false);
  const clear = scans.length > 0 && (
    <IconAction
      icon="delete-outline"
      label="Clear recent scans"
      onPress={() => setClearing(true)}
    />
  );
  return (
    <Page title="Recent scans" actions={clear}>
      {scans.length === 0 && (
        <Notice
          icon="history"
          title="No scans yet"
          message="Scan a few bottles, then compare their scores and prices here."
        >
          <BackToScanner>Scan a bottle</BackToScanner>
        </Notice>
      )}
      {scans.map((scan) => (
        <Section key={scan.gtin ?? scan.wineId} flush>
          <RecentScanRow scan={scan} flow={flow} />
        </Section>
      ))}
      <UnsentDrafts />
      <ScanPrompts flow={flow} />
      <ConfirmPrompt
        open={clearing && scans.length > 0}
        title="Clear recent scans?"
        message="Scans that are still waiting for a connection go too."
        action="Clear"
        onConfirm={() => {
          dispatch(scansCleared());
          setClearing(false);
        }}
        onClose={() => setClearing(false)}
      />
    </Page>
  );
}
