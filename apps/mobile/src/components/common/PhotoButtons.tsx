import type { ReactElement } from "react";
import { View } from "react-native";
import { pickPhoto, type PhotoSource } from "@/platform/pick-photo";
import { layout } from "@/styles/layout";
import { ActionButton } from "./ActionButton";

interface Props {
  /** In pixels. A larger photo is shrunk to it. */
  longEdge: number;
  onPhoto: (uri: string) => void;
}

export function PhotoButtons({ longEdge, onPhoto }: Props): ReactElement {
  async function pick(source: PhotoSource): Promise<void> {
    const uri = await pickPhoto(source, longEdge);
    if (uri) onPhoto(uri);
  }
  return (
    <View style={layout.wrap}>
      <ActionButton mode="outlined" icon="camera-outline" onPress={() => pick("camera")}>
        Take a photo
      </ActionButton>
      <ActionButton mode="text" onPress={() => pick("library")}>
        Choose a photo
      </ActionButton>
    </View>
  );
}
