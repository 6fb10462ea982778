import { openSettings } from "expo-linking";
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
  type CameraRef,
} from "react-native-vision-camera";
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from "react-native-vision-camera-barcode-scanner";
import type { LiveCameraProps } from "./camera.types";

// A new array would rebuild the scanner on every render.
const FORMATS: TargetBarcodeFormat[] = [
  "ean-13",
  "ean-8",
  "upc-a",
  "upc-e",
  "itf",
  "qr-code",
  "data-matrix",
];
/** The list of cameras loads a moment after the screen. */
const DEVICE_WAIT_MS = 3000;
/** The last app to use the camera may take a moment to let go of it. */
const INTERRUPTION_WAIT_MS = 1500;

// Android allows a second prompt after a refusal, and a second refusal is final.
let askedSinceLaunch = false;

export const openCameraSettings: (() => Promise<void>) | null = openSettings;

export function LiveCamera({
  ref,
  active,
  torch,
  zoom,
  onFrame,
  onReady,
  onFault,
}: LiveCameraProps): ReactElement | null {
  const camera = useRef<CameraRef>(null);
  const [running, setRunning] = useState(false);
  const [interrupted, setInterrupted] = useState(false);
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice("back");
  const photos = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: "jpeg",
  });
  const codes = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: (barcodes) =>
      onFrame?.(
        barcodes.map(({ rawValue = "", format, boundingBox: box }) => ({
          text: rawValue,
          format,
          size: Math.max(box.right - box.left, box.bottom - box.top),
        })),
      ),
    onError: () => onFrame?.([]),
  });

  useEffect(() => {
    if (hasPermission) return;
    if (!canRequestPermission || askedSinceLaunch) return onFault("denied");
    askedSinceLaunch = true;
    void requestPermission().then((granted) => granted || onFault("denied"));
  }, [canRequestPermission, hasPermission, onFault, requestPermission]);

  useEffect(() => {
    if (device || !hasPermission) return;
    const timer = setTimeout(() => onFault("missing"), DEVICE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [device, hasPermission, onFault]);

  // Android reports a camera that another app holds as an interruption, and never as an error.
  useEffect(() => {
    if (!interrupted || !active) return;
    const timer = setTimeout(() => onFault("failed"), INTERRUPTION_WAIT_MS);
    return () => clearTimeout(timer);
  }, [active, interrupted, onFault]);

  useImperativeHandle(ref, () => ({
    focusAt: async (point) => camera.current?.focusTo(point),
    takePhoto: async () => `file://${(await photos.capturePhotoToFile({}, {})).filePath}`,
  }));

  if (!hasPermission || !device) return null;
  // Torch and zoom are refused by a camera that isn't running, and torch by one that has none.
  const adjustable = active && running;
  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={active}
      outputs={[codes, photos]}
      zoom={adjustable ? zoom : undefined}
      torchMode={adjustable && device.hasTorch ? (torch ? "on" : "off") : undefined}
      onStarted={() => {
        setRunning(true);
        setInterrupted(false);
        onReady({ hasTorch: device.hasTorch, maxZoom: device.maxZoom });
      }}
      onStopped={() => setRunning(false)}
      onInterruptionStarted={() => setInterrupted(true)}
      onInterruptionEnded={() => setInterrupted(false)}
      onError={() => active && !running && onFault("failed")}
    />
  );
}
