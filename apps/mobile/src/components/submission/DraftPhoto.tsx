import { useEffect, useState, type ReactElement } from "react";
import { PhotoButtons } from "@/components/common/PhotoButtons";
import { Section } from "@/components/common/Section";
import { attachDraftPhoto, LABEL_PHOTO_EDGE } from "@/lib/kept-photos";
import { keptPhotoUri } from "@/platform/photo-files";
import { LabelPhoto } from "./LabelPhoto";

export function DraftPhoto({
  draftKey,
  photoId,
}: {
  draftKey: string;
  photoId?: string;
}): ReactElement {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (photoId) void keptPhotoUri(photoId).then(setUri);
  }, [photoId]);

  return (
    <Section title="Front label">
      {uri && <LabelPhoto uri={uri} />}
      <PhotoButtons
        longEdge={LABEL_PHOTO_EDGE}
        onPhoto={(picked) => attachDraftPhoto(draftKey, picked)}
      />
    </Section>
  );
}
