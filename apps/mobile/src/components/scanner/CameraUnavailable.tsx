import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { LinkRow } from "@/components/common/LinkRow";
import { Notice, Waiting } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { Section } from "@/components/common/Section";
import { openCameraSettings } from "@/platform/camera";
import type { CameraFault } from "@/platform/camera.types";
import type { ScanMode } from "./ScanControls";

const WHERE_TO_ALLOW = openCameraSettings
  ? "Allow it in Settings."
  : "Allow it in this site's settings, beside the address bar.";
const EXPLANATIONS: Record<CameraFault, { title: string; message: string }> = {
  denied: {
    title: "The camera is off for this app",
    message: `Scanning needs the camera to read a bottle's barcode or label. ${WHERE_TO_ALLOW}`,
  },
  missing: {
    title: "There's no camera to use",
    message: "You can still find a wine in these ways.",
  },
  failed: { title: "The camera didn't start", message: "Another app may be using it." },
};

interface Props {
  fault: CameraFault;
  busy: boolean;
  onRetry: () => void;
  onType: () => void;
  onPick: (mode: ScanMode) => void;
}

export function CameraUnavailable({ fault, busy, onRetry, onType, onPick }: Props): ReactElement {
  const router = useRouter();
  const openSettings = fault === "denied" && openCameraSettings;
  return (
    <Page root title="Scan">
      {busy ? (
        <Waiting label="Looking it up" />
      ) : (
        <Notice icon="camera-off-outline" {...EXPLANATIONS[fault]}>
          <ActionButton onPress={() => (openSettings || onRetry)()}>
            {openSettings ? "Open Settings" : "Try again"}
          </ActionButton>
        </Notice>
      )}
      <Section title="Without the camera" flush>
        <LinkRow icon="magnify" title="Search by name" onPress={() => router.navigate("/search")} />
        <LinkRow icon="dialpad" title="Type the digits" onPress={onType} />
        <LinkRow
          icon="image-outline"
          title="Choose a photo of the barcode"
          onPress={() => onPick("barcode")}
        />
        <LinkRow
          icon="bottle-wine-outline"
          title="Choose a photo of the label"
          onPress={() => onPick("label")}
        />
        <LinkRow icon="history" title="Recent scans" onPress={() => router.push("/recent-scans")} />
      </Section>
    </Page>
  );
}
