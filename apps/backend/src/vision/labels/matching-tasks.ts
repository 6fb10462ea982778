import type { Grey } from "@/vision/open-photo";
import { sharedFeatures } from "./align";
import type { Pair } from "./arrangement";
import { compareWithLabel } from "./compare";
import type { Comparison } from "./confidence";
import { describePicture } from "./describe";
import { LABEL_DETAIL, PHOTO_DETAIL, type Features } from "./features";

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
