/** Who last set a field, and when by the server's clock. */
export interface Stamp {
  at: number;
  device: string;
  revision: number;
  /** It was stepped up or down. Steps don't compete, so both count whichever arrives first. */
  step?: true;
}
export type Stamps = Partial<Record<string, Stamp>>;

export interface TimedEdit extends Stamp {
  baseRevision: number;
  steppedField?: string;
}

interface Settled<Fields> {
  won: Partial<Fields>;
  stamps: Stamps;
}

const MAX_LOST_NOTES = 50;

/** Whether an edit's author knew the value that a stamp stands for. */
export function hasSeen(edit: TimedEdit, stamp: Stamp | undefined): boolean {
  return !stamp || stamp.revision <= edit.baseRevision || stamp.device === edit.device;
}

/** Field by field, the later edit wins. One that replaces a value it has seen is later, whatever the clocks say. */
export function settleFields<Fields extends object>(
  before: Stamps,
  changes: Partial<Fields>,
  edit: TimedEdit,
): Settled<Fields> {
  const stamps = { ...before };
  const won = Object.entries(changes).filter(([field, value]) => {
    const rivalAt = before[field]?.at ?? edit.at;
    const step = field === edit.steppedField || undefined;
    const competes = !hasSeen(edit, before[field]) && !(step && before[field]?.step);
    if (value === undefined || (competes && edit.at < rivalAt)) return false;
    stamps[field] = {
      at: Math.max(edit.at, rivalAt),
      device: edit.device,
      revision: edit.revision,
      step,
    };
    return true;
  });
  return { won: Object.fromEntries(won) as Partial<Fields>, stamps };
}

/** The lost notes after the user has put some aside or let some go. */
export function reviseLostNotes(
  lostNotes: readonly string[],
  keep: (string | undefined)[],
  forget: string | undefined,
): string[] {
  const notes = [...lostNotes.filter((note) => note !== forget), ...keep];
  return [...new Set(notes.filter((note): note is string => Boolean(note)))].slice(-MAX_LOST_NOTES);
}

interface NoteContest {
  /** The entry's note before the edit, and whether the edit's author had seen it. */
  held: string;
  heldWasSeen: boolean;
  /** The edit's note, if it has one. */
  offered: string | undefined;
  /** The note that can be read afterwards; null when the entry ends up deleted. */
  standing: string | null;
}

/** The notes that an edit would put out of their author's reach unawares. */
export function notesThatLose({ held, heldWasSeen, offered, standing }: NoteContest): string[] {
  return [heldWasSeen ? undefined : held, offered].filter(
    (note): note is string => note !== undefined && note !== standing,
  );
}

/** A typed quantity is a count. A stepped one is a change, so it applies to whatever is held by now. */
export function quantityAfter(
  held: number | undefined,
  { quantity, steppedFrom }: { quantity?: number; steppedFrom?: number },
  [min, max]: [number, number],
): { quantity?: number; steppedField?: "quantity" } {
  if (quantity === undefined || steppedFrom === undefined) return { quantity };
  const stepped = (held ?? steppedFrom) + quantity - steppedFrom;
  return { quantity: Math.min(Math.max(stepped, min), max), steppedField: "quantity" };
}
