import type { Keypoint } from "./features";

export interface Pair {
  label: Keypoint;
  photo: Keypoint;
}

const MOST_LEADERS = 100;
/** In label pixels, and loose, since a bottle is not flat. */
export const TOLERANCE = 10;

/** The pairs that roughly follow the shift, turn and scale of one pair. */
function followersOf({ label, photo }: Pair, pairs: Pair[]): Pair[] {
  const turn = photo.angle - label.angle;
  const scale = photo.size / label.size;
  const [cos, sin] = [
    Math.cos((turn * Math.PI) / 180) * scale,
    Math.sin((turn * Math.PI) / 180) * scale,
  ];
  return pairs.filter((other) => {
    if (Math.abs(((other.photo.angle - other.label.angle - turn + 900) % 360) - 180) > 35)
      return false;
    if (Math.abs(Math.log2(other.photo.size / other.label.size / scale)) > 0.8) return false;
    const [dx, dy] = [other.label.x - label.x, other.label.y - label.y];
    const miss =
      (photo.x + cos * dx - sin * dy - other.photo.x) ** 2 +
      (photo.y + sin * dx + cos * dy - other.photo.y) ** 2;
    return miss < scale ** 2 * (TOLERANCE ** 2 + 0.1 * (dx ** 2 + dy ** 2));
  });
}

/** The largest group of pairs that agree on where the label lies in the photo. */
export function largestArrangement(pairs: Pair[]): Pair[] {
  const stride = Math.ceil(pairs.length / MOST_LEADERS);
  return pairs
    .filter((_, index) => index % stride === 0)
    .map((leader) => followersOf(leader, pairs))
    .reduce((most, group) => (group.length > most.length ? group : most), []);
}
