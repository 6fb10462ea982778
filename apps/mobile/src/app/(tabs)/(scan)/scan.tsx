import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { AppState } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { CameraUnavailable } from "@/components/scanner/CameraUnavailable";
import type { ScanMode } from "@/components/scanner/ScanControls";
import { ScanPrompts } from "@/components/scanner/ScanPrompts";
import { Viewfinder } from "@/components/scanner/Viewfinder";
import { useScanFlow } from "@/hooks/use-scan-flow";
import { LABEL_PHOTO_EDGE } from "@/lib/kept-photos";
import type { CameraFault } from "@/platform/camera.types";
import { pickPhoto, shrinkPhoto } from "@/platform/pick-photo";
import { DARK } from "@/styles/theme";

const PHOTO_EDGE: Record<ScanMode, number> = { barcode: 2560, label: LABEL_PHOTO_EDGE };

export default function ScanTab(): ReactElement {
  const flow = useScanFlow();
  const focused = useIsFocused();
  const [inBackground, setInBackground] = useState(false);
  const [fault, setFault] = useState<CameraFault | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      setInBackground(state === "background");
      // The shopper may be back from allowing the camera in Settings.
      if (state === "active") setFault(null);
    });
    return () => subscription.remove();
  }, []);

  async function sendPhoto(mode: ScanMode, take?: () => Promise<string>): Promise<void> {
    const edge = PHOTO_EDGE[mode];
    const uri = take ? await shrinkPhoto(await take(), edge) : await pickPhoto("library", edge);
    if (uri) await (mode === "label" ? flow.matchLabelPhoto : flow.readBarcodePhoto)(uri);
  }

  return (
    <>
      {fault ? (
        <CameraUnavailable
          fault={fault}
          busy={flow.busy}
          onRetry={() => setFault(null)}
          onType={() => flow.ask({ about: "digits" })}
          onPick={sendPhoto}
        />
      ) : (
        <ThemeProvider theme={DARK}>
          <Viewfinder
            active={focused && !inBackground}
            flow={flow}
            onFault={setFault}
            sendPhoto={sendPhoto}
          />
        </ThemeProvider>
      )}
      <ScanPrompts flow={flow} />
    </>
  );
}
