import { largestArrangement, type Pair } from "./arrangement";
import {
  bitCount,
  DESCRIPTOR_START,
  FEATURE_WORDS,
  featureCount,
  keypointOf,
  type Features,
} from "./features";

/** How many of a label's features the index holds. */
export const INDEXED_FEATURES = 512;
const KEY_BITS = 18;
const KEY_MASK = 2 ** KEY_BITS - 1;
/** Half a descriptor is kept to compare. Each other word picks a bucket, then gives way to a link to that bucket's previous entry. */
const SKETCH_WORDS = 4;
const LINKS = DESCRIPTOR_START + SKETCH_WORDS;
const TABLES = FEATURE_WORDS - LINKS;
/** A pattern this common says nothing. */
const CROWDED_BUCKET = 200;
/** For each feature, exact buckets first. This bounds the time of a search. */
const MOST_VISITS = 1000;
const MAX_SKETCH_DISTANCE = 28;
const NEIGHBOURS = 16;
/** The labels with most votes have their pairs' arrangement checked. */
const MOST_ARRANGED = 300;
const FLIPS = [0, ...Array.from({ length: KEY_BITS }, (_, bit) => 1 << bit)];

interface Neighbour {
  label: number;
  feature: number;
  /** The photo's feature. */
  from: number;
  distance: number;
}

export interface LabelIndex {
  add: (position: number, features: Features) => void;
  forget: (position: number) => void;
  /** The positions of the labels that share most features with a photo, best first. */
  search: (photo: Features, count: number) => number[];
}

function bucketOf(features: Features, feature: number, table: number, flip = 0): number {
  const word = features[feature * FEATURE_WORDS + LINKS + table]!;
  return (table << KEY_BITS) | ((word & KEY_MASK) ^ flip);
}

/** Hash tables keyed by descriptor bits, so nothing is trained and a label counts as soon as it is added. */
export function createLabelIndex(): LabelIndex {
  const newest = new Int32Array(TABLES << KEY_BITS);
  const sizes = new Int32Array(TABLES << KEY_BITS);
  const labels: { position: number; entries: Features }[] = [];
  const forgotten = new Set<number>();

  function add(position: number, features: Features): void {
    const entries = features.slice(0, INDEXED_FEATURES * FEATURE_WORDS);
    for (let feature = 0; feature < featureCount(entries); feature++) {
      for (let table = 0; table < TABLES; table++) {
        const bucket = bucketOf(features, feature, table);
        entries[feature * FEATURE_WORDS + LINKS + table] = newest[bucket]!;
        newest[bucket] = labels.length * INDEXED_FEATURES + feature;
        sizes[bucket]!++;
      }
    }
    labels.push({ position, entries });
  }

  /** The closest entry of each label that has a close one, closest first. */
  function neighboursOf(photo: Features, from: number): Neighbour[] {
    const closest = new Map<number, Neighbour>();
    let visits = 0;
    for (const flip of FLIPS) {
      for (let table = 0; table < TABLES && visits < MOST_VISITS; table++) {
        const bucket = bucketOf(photo, from, table, flip);
        if (sizes[bucket]! > CROWDED_BUCKET) continue;
        visits += sizes[bucket]!;
        for (let left = sizes[bucket]!, entry = newest[bucket]!; left > 0; left--) {
          const label = Math.floor(entry / INDEXED_FEATURES);
          const feature = entry % INDEXED_FEATURES;
          const { entries } = labels[label]!;
          let distance = 0;
          for (let word = DESCRIPTOR_START; word < LINKS; word++)
            distance += bitCount(
              photo[from * FEATURE_WORDS + word]! ^ entries[feature * FEATURE_WORDS + word]!,
            );
          if (
            distance < MAX_SKETCH_DISTANCE &&
            distance < (closest.get(label)?.distance ?? Infinity)
          )
            closest.set(label, { label, feature, from, distance });
          entry = entries[feature * FEATURE_WORDS + LINKS + table]!;
        }
      }
    }
    return [...closest.values()].sort((a, b) => a.distance - b.distance).slice(0, NEIGHBOURS);
  }

  function search(photo: Features, count: number): number[] {
    // Each feature of a label keeps only its closest vote, so that repeated patterns count once.
    const votes = new Map<number, Map<number, Neighbour>>();
    for (let from = 0; from < featureCount(photo); from++) {
      for (const near of neighboursOf(photo, from)) {
        const cast = votes.get(near.label) ?? new Map<number, Neighbour>();
        if (near.distance < (cast.get(near.feature)?.distance ?? Infinity))
          cast.set(near.feature, near);
        votes.set(near.label, cast);
      }
    }
    return Array.from(votes, ([label, cast]) => ({ ...labels[label]!, cast }))
      .filter(({ position }) => !forgotten.has(position))
      .sort((a, b) => b.cast.size - a.cast.size)
      .slice(0, MOST_ARRANGED)
      .map(({ position, entries, cast }) => {
        const pairs = Array.from(cast.values(), ({ feature, from }): Pair => ({
          label: keypointOf(entries, feature),
          photo: keypointOf(photo, from),
        }));
        return { position, score: largestArrangement(pairs).length };
      })
      .sort((a, b) => b.score - a.score)
      .slice(0, count)
      .map(({ position }) => position);
  }

  return { add, search, forget: (position) => void forgotten.add(position) };
}
