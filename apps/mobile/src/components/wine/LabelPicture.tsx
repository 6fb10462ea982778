import type { WineSummary } from "@wrs/schemas/wine";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { backendLink } from "@/lib/backend-link";
import { BottleShape } from "./BottleShape";

export interface LabelPictureProps {
  wine: Pick<WineSummary, "name" | "style" | "labelImageUrl">;
  height: number;
}

/** The label, or a bottle in the wine's colour when there is none to show. */
export function LabelPicture({ wine, height }: LabelPictureProps): ReactElement {
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  const url = wine.labelImageUrl;
  if (!url || url === brokenUrl) return <BottleShape style={wine.style} height={height * 0.8} />;
  return (
    <Image
      // A link's signature changes from month to month; the picture behind it does not.
      source={{ uri: backendLink(url), cacheKey: url.split("?")[0] }}
      contentFit="contain"
      accessibilityLabel={`Label of ${wine.name}`}
      onError={() => setBrokenUrl(url)}
      style={{ width: "100%", height }}
    />
  );
}
