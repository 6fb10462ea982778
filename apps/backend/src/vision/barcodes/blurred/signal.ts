/** Tones, or ink, at each half module across a code. */
export type Signal = number[];

export function zeros(length: number): Signal {
  return new Array<number>(length).fill(0);
}

/** The sum of products where `b`, moved along by `shift`, overlaps `a`. */
export function dot(a: Signal, b: Signal, shift = 0): number {
  let total = 0;
  for (let at = Math.min(b.length, a.length - shift) - 1; at >= 0; at--)
    total += a[at + shift]! * b[at]!;
  return total;
}

export function addTo(sum: Signal, part: Signal, weight: number, shift = 0): Signal {
  for (let at = Math.max(0, -shift); at < part.length && at + shift < sum.length; at++)
    sum[at + shift]! += weight * part[at]!;
  return sum;
}

export function mix(parts: Signal[], weights: number[]): Signal {
  return parts.reduce((sum, part, at) => addTo(sum, part, weights[at]!), zeros(parts[0]!.length));
}

/** The weights with which `mix` comes closest to `target`, by least squares. */
export function closestMix(parts: Signal[], target: Signal): number[] {
  // The equations are symmetric, so only their upper half is kept.
  const rows = parts.map((part, row) =>
    [...parts, target].map((other, column) => (column < row ? 0 : dot(part, other))),
  );
  rows.forEach((pivot, at) => {
    pivot[at]! += 1e-6;
    for (let row = at + 1; row < rows.length; row++)
      addTo(rows[row]!, pivot, -pivot[row]! / pivot[at]!);
  });
  const weights = zeros(parts.length);
  for (let at = parts.length - 1; at >= 0; at--)
    weights[at] = (rows[at]!.at(-1)! - dot(rows[at]!, weights)) / rows[at]![at]!;
  return weights;
}
