import type { CandidateIndex } from "./candidates";
import {
  compareWines,
  confidenceOf,
  contradiction,
  LIKELY_DOUBT,
  SURE_DOUBT,
  type Comparison,
} from "./compare";
import { readWine, type WineDescription, type WineReading } from "./read-wine";

/** One source's description of a wine. */
export interface Naming extends WineDescription {
  /** As the index has it. */
  id: number;
  /** The retailer whose list it is from, or 0 for any other file. */
  source: number;
  namingKey: string;
  familyId: number | null;
}

/** Namings that are one wine. */
export interface Group {
  /** Those that were to be placed. */
  fresh: Naming[];
  familyIds: number[];
}

export interface LikelyPair extends Pick<Comparison, "confidence" | "reason"> {
  groups: [Group, Group];
}

interface Cluster extends Group {
  members: Member[];
  likely: Cluster[];
}

interface Member {
  naming: Naming;
  isFresh: boolean;
  cluster: Cluster;
  reading?: WineReading;
  near?: number[];
  fits?: Fit[];
}

interface Fit extends Comparison {
  one: Member;
  other: Member;
}

/** How much doubt each thing that two rows may share excuses. None excuses a contradiction. */
export const TIES = { barcode: 3, sku: 3, both: Number.MAX_VALUE };

/** A second wine that fits within this much doubt of the best is a rival. */
const RIVAL_MARGIN = 0.45;
const SAME_WORDS = 0.1;
/** How far a sure naming may be from the rest of the wine that it joins. */
const LEEWAY = 1.5;
const MOST_LIKELY = 3;
const MOST_COMPARED = 12;

function keysOf({ one, other }: Fit): [string, string] {
  const [x, y] = [one.naming.namingKey, other.naming.namingKey];
  return x < y ? [x, y] : [y, x];
}

/** Ties go by the names, never by the order of files or rows. */
function byDoubt(a: Fit, b: Fit): number {
  if (a.doubt !== b.doubt) return a.doubt - b.doubt;
  const [first, second] = [keysOf(a), keysOf(b)];
  const at = first[0] === second[0] ? 1 : 0;
  return first[at] < second[at] ? -1 : Number(first[at] > second[at]);
}

/**
 * Decides which fresh namings are one wine, with each other or with a known family.
 * Have it `meet` the namings that it `wants`, then `tie` those that share a code, and ask for its `plan`.
 */
export class Joiner {
  readonly #members = new Map<number, Member>();
  readonly #families = new Map<number, Cluster>();
  readonly #fresh: Member[];

  /** With `mergesFamilies`, two families that are one wine end in one group. Otherwise they are a likely pair. */
  constructor(
    private readonly index: CandidateIndex,
    fresh: Naming[],
    private readonly mergesFamilies = false,
  ) {
    this.#fresh = fresh.map((naming) => this.#add(naming, true));
  }

  wants(): number[] {
    const near = new Set(this.#fresh.flatMap((member) => this.#near(member)));
    return [...near].filter((id) => !this.#members.has(id));
  }

  meet(namings: Naming[]): void {
    for (const naming of namings) if (!this.#members.has(naming.id)) this.#add(naming, false);
  }

  #add(naming: Naming, isFresh: boolean): Member {
    const { familyId } = naming;
    const cluster = this.#families.get(familyId!) ?? {
      members: [],
      fresh: [],
      likely: [],
      familyIds: familyId ? [familyId] : [],
    };
    const member = {
      naming,
      isFresh,
      cluster,
      reading: undefined,
      near: undefined,
      fits: undefined,
    };
    if (familyId) this.#families.set(familyId, cluster);
    if (isFresh) cluster.fresh.push(naming);
    cluster.members.push(member);
    this.#members.set(naming.id, member);
    return member;
  }

  #reading(member: Member): WineReading {
    return (member.reading ??= readWine(member.naming));
  }

  #near(member: Member): number[] {
    return (member.near ??= this.index.near(member.naming.namingKey, this.#reading(member)));
  }

  #compare(one: Member, other: Member): Fit {
    const { doubt, reason, wordsDiffer, verdict, confidence } = compareWines(
      this.#reading(one),
      this.#reading(other),
      this.index.rarity,
    );
    // A list that names two wines differently nearly always means two.
    const { source } = one.naming;
    const oneList =
      source === other.naming.source && (source > 0 || (one.isFresh && other.isFresh));
    const more = oneList && doubt >= 0.3 ? (wordsDiffer || doubt > SURE_DOUBT ? 1.6 : 0.8) : 0;
    return { doubt: doubt + more, reason, wordsDiffer, verdict, confidence, one, other };
  }

  #fitsOf(member: Member): Fit[] {
    if (member.fits) return member.fits;
    member.fits = [];
    for (const id of this.#near(member)) {
      const other = this.#members.get(id);
      const fit = other && other !== member ? this.#compare(member, other) : undefined;
      if (fit && fit.doubt <= LIKELY_DOUBT) member.fits.push(fit);
    }
    return member.fits;
  }

  /** Closest first. */
  #fitsBetween(a: Cluster, b: Cluster): Fit[] {
    const others = b.members.slice(0, MOST_COMPARED);
    return a.members
      .slice(0, MOST_COMPARED)
      .flatMap((one) => others.map((other) => this.#compare(one, other)))
      .sort(byDoubt);
  }

  #hasRival(member: Member, chosen: Member, doubt: number): boolean {
    // The same words need no more proof, unless they fit two wines equally.
    const limit = doubt > SAME_WORDS ? doubt + RIVAL_MARGIN : doubt;
    return this.#fitsOf(member).some(
      ({ other: { cluster }, doubt: rivals }) =>
        rivals <= limit &&
        cluster !== member.cluster &&
        cluster !== chosen.cluster &&
        this.#fitsBetween(chosen.cluster, cluster)[0]!.doubt > SURE_DOUBT,
    );
  }

  #unite(a: Cluster, b: Cluster): void {
    if (a === b || (!this.mergesFamilies && a.familyIds[0] && b.familyIds[0])) return;
    const [kept, gone] = a.members.length >= b.members.length ? [a, b] : [b, a];
    for (const member of gone.members) {
      kept.members.push(member);
      member.cluster = kept;
      if (member.isFresh) kept.fresh.push(member.naming);
    }
    for (const familyId of gone.familyIds) {
      kept.familyIds.push(familyId);
      this.#families.set(familyId, kept);
    }
  }

  /** Joins a naming to the closest of those that share its barcode or SKU, unless it is plainly another wine. */
  tie(id: number, otherIds: number[], excusedDoubt: number): void {
    const one = this.#members.get(id)!;
    const others = otherIds.flatMap((otherId) =>
      otherId === id ? [] : (this.#members.get(otherId) ?? []),
    );
    const [closest] = others
      .slice(0, MOST_COMPARED)
      .map((other) => this.#compare(one, other))
      .sort(byDoubt);
    if (closest && (closest.doubt <= excusedDoubt || this.#cannotTell(closest)))
      this.#unite(one.cluster, closest.other.cluster);
  }

  /** A bare title with no price gives nothing to hold against a code. */
  #cannotTell({ one, other }: Fit): boolean {
    const [a, b] = [this.#reading(one), this.#reading(other)];
    const isBare = (wine: WineReading): boolean =>
      !wine.centsPerLitre &&
      [wine.maker, wine.grapes, wine.places, wine.kinds, wine.colours].every(
        (facts) => facts.length === 0,
      );
    return (isBare(a) || isBare(b)) && !contradiction(a, b);
  }

  /** False when a third naming holds them apart. */
  #join({ one, other, doubt }: Fit): boolean {
    const [a, b] = [one.cluster, other.cluster];
    if (a === b) return true;
    if (this.#hasRival(one, other, doubt) || this.#hasRival(other, one, doubt)) return false;
    const alone = a.members.length + b.members.length === 2;
    // An editor may have joined unlike namings, so the same words and style need not fit them all.
    const styled = one.naming.style && other.naming.style;
    const fitsAll =
      alone ||
      (styled && doubt === 0) ||
      this.#fitsBetween(a, b).at(-1)!.doubt <= (styled ? LEEWAY : SURE_DOUBT);
    if (fitsAll) this.#unite(a, b);
    return fitsAll;
  }

  plan(): { groups: Group[]; likely: LikelyPair[] } {
    const fits = this.#fresh.flatMap((member) => this.#fitsOf(member)).sort(byDoubt);
    const sure = fits.filter(({ other, doubt }) => doubt <= SURE_DOUBT && isPlaced(other));
    // A rival may since have turned out to be the same wine.
    for (const held of sure.filter((fit) => !this.#join(fit))) this.#join(held);
    return {
      groups: [...new Set(this.#fresh.map(({ cluster }) => cluster))],
      likely: fits.flatMap((fit) => this.#pair(fit) ?? []),
    };
  }

  #pair(fit: Fit): LikelyPair | undefined {
    const {
      one: { cluster: a },
      other,
      doubt,
    } = fit;
    const b = other.cluster;
    if (
      a === b ||
      !isPlaced(other) ||
      a.likely.includes(b) ||
      Math.min(a.likely.length, b.likely.length) >= MOST_LIKELY
    )
      return undefined;
    const alone = a.members.length + b.members.length === 2;
    if (doubt > SURE_DOUBT && !alone && this.#fitsBetween(a, b).at(-1)!.doubt > 2 * LIKELY_DOUBT)
      return undefined;
    a.likely.push(b);
    b.likely.push(a);
    return { groups: [a, b], ...this.#caseFor(fit) };
  }

  /** Two names that are close enough to join were held back by a third, which an editor must weigh. */
  #caseFor({ one, other, doubt, reason }: Fit): Omit<LikelyPair, "groups"> {
    if (doubt > SURE_DOUBT) return { confidence: confidenceOf(doubt), reason };
    if (this.#hasRival(one, other, doubt) || this.#hasRival(other, one, doubt))
      return { confidence: confidenceOf(SURE_DOUBT + doubt), reason: "Another wine fits as well" };
    const farthest = this.#fitsBetween(one.cluster, other.cluster).at(-1)!;
    return {
      confidence: confidenceOf(Math.min(farthest.doubt, LIKELY_DOUBT)),
      reason: farthest.reason,
    };
  }
}

/** A naming that waits for a later batch can be a rival, and no more. */
function isPlaced({ isFresh, naming }: Member): boolean {
  return isFresh || naming.familyId !== null;
}
