import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { showProblem } from "@/lib/toasts";

export type PhotoSource = "camera" | "library";

/** The address of an upright JPEG copy whose long edge is at most `longEdge` pixels. */
export async function shrinkPhoto(uri: string, longEdge: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > longEdge)
    context.resize(width >= height ? { width: longEdge } : { height: longEdge });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

/** Null when the user backs out, or has been told why it failed. */
export async function pickPhoto(source: PhotoSource, longEdge: number): Promise<string | null> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    showProblem("The camera is off for this app. Allow it in Settings, or choose a photo.");
    return null;
  }
  let fileName = "";
  try {
    const { assets } = await (source === "camera" ? launchCameraAsync : launchImageLibraryAsync)();
    fileName = assets?.[0]?.fileName ?? "";
    return assets?.[0] ? await shrinkPhoto(assets[0].uri, longEdge) : null;
  } catch {
    // Phones convert HEIC, but most browsers can't.
    const photo = /\.hei[cf]$/i.test(fileName) ? "A HEIC photo" : "That photo";
    showProblem(`${photo} can't be read here. Choose a JPEG or PNG.`);
    return null;
  }
}
