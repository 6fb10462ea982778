import { useQuery } from "@tanstack/react-query";
import { entryPhotosEndpoint } from "@wrs/schemas/cellar";
import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { useEndpoint } from "@/hooks/use-endpoint";
import { backendLink } from "@/lib/backend-link";
import { keptPhotoUri } from "@/platform/photo-files";
import { usePalette } from "@/styles/theme";

interface Props extends Pick<ImageProps, "alt" | "contentFit"> {
  entryId: string;
  photoKey: string;
  /** It is still a file on the phone. */
  queued: boolean;
  style: object;
}

export function EntryPhoto({ entryId, photoKey, queued, style, ...image }: Props): ReactElement {
  const file = useQuery({
    queryKey: ["queued photo", photoKey],
    queryFn: () => keptPhotoUri(photoKey),
    enabled: queued,
  });
  // Signed links expire, so they are read afresh for each photo shown.
  const links = useEndpoint(
    entryPhotosEndpoint,
    { params: { id: entryId } },
    { enabled: !queued, staleTime: 0 },
  );
  const link = links.data?.photos.find(({ key }) => key === photoKey)?.url;
  // With no link to be had, the cache key still finds a photo that this phone has shown before.
  const path = link ?? (links.isError ? `/offline/${photoKey}.jpg` : undefined);
  const uri = queued ? file.data : path && backendLink(path);
  return (
    <Image
      {...image}
      source={uri ? { uri, cacheKey: photoKey } : null}
      style={[style, { backgroundColor: usePalette().surfaceVariant }]}
    />
  );
}
