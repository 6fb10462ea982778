export interface VideoViewProps {
  title: string;
  /** A video file. */
  url: string;
  /** It is gone, can't be reached or is in a format that the device doesn't know. */
  onFailure: () => void;
}
