import type { PlainWords, Span } from "@wrs/schemas/review";
import type { Claim } from "./claims";
import type { Bottle, Findings } from "./findings";

export type Timing = Pick<PlainWords, "keep" | "drinkWindow"> & { spans: Span[] };

/** Most wines are reviewed about this long after their harvest. */
const YEARS_TO_REVIEW = 2;
/** A window that closes within this many years means "soon". */
const SOON = 3;

function windowOf(
  { window, dated }: Findings,
  { publishedAt, vintage }: Bottle,
): { drinkWindow: PlainWords["drinkWindow"]; lasts: number | null } {
  if (!window) return { drinkWindow: null, lasts: null };
  const date = publishedAt ?? dated;
  const tasted = date ? parseInt(date) : vintage ? vintage + YEARS_TO_REVIEW : null;
  const { waitYears, lastYears } = window;
  const from = window.from ?? (tasted && waitYears && tasted + waitYears);
  const start = from ?? tasted;
  const until = window.until ?? (start && lastYears && start + lastYears);
  const lasts = lastYears ?? (until && (tasted ?? from) && until - (tasted ?? from)!);
  if (!from && !until) return { drinkWindow: null, lasts };
  const guessed = !date && (from !== window.from || (until !== window.until && !window.from));
  return {
    drinkWindow: { from: from || null, until: until || null, ...(guessed && { about: true }) },
    lasts,
  };
}

/** Whether to keep the wine, and the years in which to drink it. */
export function settleTiming(found: Findings, bottle: Bottle): Timing {
  const { claims, window } = found;
  const said = (...wanted: Claim[]): Span[] =>
    wanted.flatMap((claim) => claims.get(claim)?.spans ?? []);
  const { drinkWindow, lasts } = windowOf(found, bottle);
  const stated = window?.spans ?? [];
  const [later, now] = [said("wait", "ages"), said("drinkNow", "notForKeeping")];
  const ready = drinkWindow ?? { from: null, until: null };

  if (claims.has("notForKeeping") && !claims.has("wait") && (lasts ?? 0) <= SOON && !window?.from)
    return { keep: false, drinkWindow: ready, spans: [...now, ...stated] };
  const waits = window && (window.waitYears ?? (window.until ? null : window.from));
  // "The next few years" is soon, while a year that far off was chosen as a limit.
  const long = window && (lasts === null || lasts > SOON - (window.until ? 1 : 0));
  if (later.length > 0 || waits || long)
    return { keep: true, drinkWindow, spans: stated.length > 0 ? stated : later };
  if (window) return { keep: window.from ? null : false, drinkWindow, spans: stated };
  return now.length > 0
    ? { keep: false, drinkWindow: ready, spans: now }
    : { keep: null, drinkWindow, spans: [] };
}
