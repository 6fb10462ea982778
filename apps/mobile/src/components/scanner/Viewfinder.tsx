import { useRouter } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "@/components/common/ActionButton";
import { IconAction } from "@/components/common/IconAction";
import { Tag } from "@/components/common/Tag";
import { useLiveScan } from "@/hooks/use-live-scan";
import { useOnline } from "@/hooks/use-online";
import type { ScanFlow } from "@/hooks/use-scan-flow";
import { showProblem } from "@/lib/toasts";
import { LiveCamera } from "@/platform/camera";
import type { CameraAbilities, CameraFault, CameraHandle } from "@/platform/camera.types";
import { layout } from "@/styles/layout";
import { OVERLAY, SPACE } from "@/styles/tokens";
import { AimingGuide } from "./AimingGuide";
import { ScanControls, type ScanMode } from "./ScanControls";
import { ScanGuidance } from "./ScanGuidance";
import { TapToFocus } from "./TapToFocus";

const MAX_ZOOM = 3;

interface Props {
  active: boolean;
  flow: ScanFlow;
  onFault: (fault: CameraFault) => void;
  /** Sends the given picture, or one that the shopper picks. */
  sendPhoto: (mode: ScanMode, take?: () => Promise<string>) => Promise<void>;
}

export function Viewfinder({ active, flow, onFault, sendPhoto }: Props): ReactElement {
  const router = useRouter();
  const { top } = useSafeAreaInsets();
  const online = useOnline();
  const camera = useRef<CameraHandle>(null);
  const [abilities, setAbilities] = useState<CameraAbilities | null>(null);
  const [mode, setMode] = useState<ScanMode>("barcode");
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(1);
  const [capturing, setCapturing] = useState(false);
  const busy = flow.busy || capturing;
  const live = useLiveScan(active && mode === "barcode" && !busy && !flow.prompt, flow);
  const maxZoom = Math.min(MAX_ZOOM, Math.floor(abilities?.maxZoom ?? 1));

  useEffect(() => {
    if (active) return;
    setTorch(false);
    setAbilities(null);
  }, [active]);

  function shoot(): void {
    setCapturing(true);
    sendPhoto(mode, camera.current?.takePhoto)
      .catch(() => showProblem("The camera couldn't take that photo. Try again."))
      .finally(() => setCapturing(false));
  }

  return (
    <View style={styles.screen}>
      {active && <StatusBar style="light" />}
      <View style={styles.picture}>
        <LiveCamera
          ref={camera}
          active={active}
          torch={torch}
          zoom={zoom}
          onFrame={live.onFrame}
          onReady={setAbilities}
          onFault={onFault}
        />
        <AimingGuide shape={mode === "label" ? 1.25 : 0.72} locked={busy} />
        {/* A camera refuses to focus while it starts, and when a later tap interrupts it. */}
        <TapToFocus onFocus={(point) => camera.current?.focusAt(point).catch(() => {})} />
        <View style={[styles.bar, { marginTop: top }]}>
          <Text role="heading" variant="headlineSmall">
            Scan
          </Text>
          <View style={[layout.wrap, layout.fill]}>
            {!online && <Tag tone="caution">You're offline</Tag>}
          </View>
          {maxZoom > 1 && (
            <ActionButton
              compact
              mode="text"
              textColor={OVERLAY.ink}
              style={styles.zoom}
              accessibilityLabel={`Zoom, now ${zoom}×`}
              onPress={() => setZoom((zoom % maxZoom) + 1)}
            >
              {`${zoom}×`}
            </ActionButton>
          )}
          {abilities?.hasTorch && (
            <IconAction
              icon={torch ? "flashlight" : "flashlight-off"}
              label={torch ? "Turn the torch off" : "Turn the torch on"}
              iconColor={torch ? OVERLAY.accent : OVERLAY.ink}
              onPress={() => setTorch(!torch)}
            />
          )}
          <IconAction
            icon="history"
            label="Recent scans"
            iconColor={OVERLAY.ink}
            onPress={() => router.push("/recent-scans")}
          />
        </View>
        <ScanGuidance
          about={busy ? "busy" : !abilities ? "starting" : mode === "label" ? mode : live.hint}
          onRescan={live.rescan}
        />
      </View>
      <ScanControls
        mode={mode}
        onMode={setMode}
        canShoot={abilities !== null && !busy}
        onShoot={shoot}
        onPick={() => sendPhoto(mode)}
        onType={() => flow.ask({ about: "digits" })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVERLAY.ground },
  picture: { flex: 1, justifyContent: "space-between", overflow: "hidden" },
  bar: { ...layout.row, gap: SPACE.sm, padding: SPACE.sm, paddingLeft: SPACE.lg },
  zoom: { minWidth: 44 },
});
