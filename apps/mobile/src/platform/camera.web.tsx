import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from "react";
import type { CameraFault, LiveCameraProps } from "./camera.types";
import { drawFrame, frameReader } from "./frame-reader.web";

const PAUSE_BETWEEN_FRAMES_MS = 60;
const MAX_ZOOM = 3;
const BACK_CAMERA = { facingMode: "environment", width: { ideal: 1920 }, height: { ideal: 1080 } };
const FAULTS: Record<string, CameraFault> = {
  NotAllowedError: "denied",
  NotFoundError: "missing",
  // Browsers hide the camera from pages that aren't on HTTPS or localhost.
  TypeError: "missing",
};

/** A page can't open the browser's settings. */
export const openCameraSettings: (() => Promise<void>) | null = null;

/** From the Image Capture specification. A camera ignores those that it lacks. */
function adjust(track: MediaStreamTrack | undefined, settings: object): void {
  track?.applyConstraints({ ...BACK_CAMERA, advanced: [settings] }).catch(() => {});
}

export function LiveCamera({
  ref,
  active,
  torch,
  zoom,
  onFrame,
  onReady,
  onFault,
}: LiveCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const reading = track !== undefined && onFrame !== undefined;
  const report = useEffectEvent<NonNullable<typeof onFrame>>((sightings) => onFrame?.(sightings));

  useEffect(() => {
    const element = video.current;
    if (!active || !element) return;
    let wanted = true;
    let stream: MediaStream | undefined;
    const release = (): void => stream?.getTracks().forEach((each) => each.stop());
    async function start(player: HTMLVideoElement): Promise<void> {
      stream = await navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA });
      if (!wanted) return release();
      player.srcObject = stream;
      await player.play();
      const [started] = stream.getVideoTracks();
      if (!wanted || !started) return;
      started.onended = () => onFault("failed");
      setTrack(started);
      const { torch: hasTorch } = (started.getCapabilities?.() ?? {}) as { torch?: boolean };
      onReady({ hasTorch: hasTorch === true, maxZoom: MAX_ZOOM });
    }
    start(element).catch((error: Error) => wanted && onFault(FAULTS[error.name] ?? "failed"));
    return () => {
      wanted = false;
      release();
      setTrack(undefined);
    };
  }, [active, onFault, onReady]);

  useEffect(() => {
    if (!reading || !video.current) return;
    const readFrame = frameReader(video.current);
    let wanted = true;
    async function keepReading(): Promise<void> {
      // With no decoder, the hints still lead the shopper to a photo or the digits.
      const sightings = await readFrame(zoom).catch(() => []);
      if (!wanted) return;
      report(sightings);
      setTimeout(() => wanted && void keepReading(), PAUSE_BETWEEN_FRAMES_MS);
    }
    void keepReading();
    return () => void (wanted = false);
  }, [reading, zoom]);

  useEffect(() => adjust(track, { torch }), [torch, track]);

  useImperativeHandle(ref, () => ({
    async focusAt({ x, y }) {
      const { clientWidth, clientHeight } = video.current!;
      adjust(track, { pointsOfInterest: [{ x: x / clientWidth, y: y / clientHeight }] });
    },
    takePhoto: async () => drawFrame(video.current!, zoom).canvas.toDataURL("image/jpeg", 0.95),
  }));

  return (
    <video
      ref={video}
      muted
      playsInline
      aria-hidden
      style={{ ...COVER, transform: `scale(${zoom})` }}
    />
  );
}

const COVER = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" } as const;
