import type { Sighting } from "@wrs/rules/barcode/scan-session";
import type { Ref } from "react";

export interface ViewPoint {
  x: number;
  y: number;
}

export type CameraFault = "denied" | "missing" | "failed";

export interface CameraAbilities {
  hasTorch: boolean;
  maxZoom: number;
}

export interface CameraHandle {
  focusAt: (point: ViewPoint) => Promise<void>;
  /** Resolves to the picture's URI. */
  takePhoto: () => Promise<string>;
}

export interface LiveCameraProps {
  ref: Ref<CameraHandle>;
  /** False releases the camera. */
  active: boolean;
  torch: boolean;
  zoom: number;
  /** Called for every frame examined, also one with no code. Absent when codes aren't wanted. */
  onFrame?: (sightings: Sighting[]) => void;
  onReady: (abilities: CameraAbilities) => void;
  onFault: (fault: CameraFault) => void;
}
