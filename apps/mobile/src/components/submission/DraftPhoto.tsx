import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { Section } from "@/components/common/Section";
import { attachDraftPhoto, LABEL_PHOTO_EDGE } from "@/lib/kept-photos";
import { keptPhotoUri } from "@/platform/photo-files";
import { pickPhoto, type PhotoSource } from "@/platform/pick-photo";
import { layout } from "@/styles/layout";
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

  async function pick(source: PhotoSource): Promise<void> {
    const picked = await pickPhoto(source, LABEL_PHOTO_EDGE);
    if (picked) await attachDraftPhoto(draftKey, picked);
  }
  return (
    <Section title="Front label">
      {uri && <LabelPhoto uri={uri} />}
      <View style={layout.wrap}>
        <ActionButton mode="outlined" icon="camera-outline" onPress={() => pick("camera")}>
          Take a photo
        </ActionButton>
        <ActionButton mode="text" onPress={() => pick("library")}>
          Choose a photo
        </ActionButton>
      </View>
    </Section>
  );
}
