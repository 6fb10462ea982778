import { sharedFeatures } from "@/vision/labels/align";
import type { Pair } from "@/vision/labels/arrangement";
import { compareWithLabel } from "@/vision/labels/compare";
import type { Comparison } from "@/vision/labels/confidence";
import { describePicture } from "@/vision/labels/describe";
import { LABEL_DETAIL, PHOTO_DETAIL, type Features } from "@/vision/labels/features";
import type { Grey } from "@/vision/open-photo";

export function describeLabel(label: Grey): Features {
  return describePicture(label, LABEL_DETAIL);
}

export function describePhoto(photo: Grey): Features {
  return describePicture(photo, PHOTO_DETAIL);
}

export function align({ labels, photo }: { labels: Features[]; photo: Features }): Pair[][] {
  return labels.map((label) => sharedFeatures(label, photo));
}

export function compare({
  label,
  photo,
  pairs,
}: {
  label: Grey;
  photo: Grey;
  pairs: Pair[];
}): Comparison {
  return compareWithLabel(label, photo, pairs);
}

// Piscina loads the default export when a thread starts.
export default describeLabel;
