import type { PlainWords, Span } from "@wrs/schemas/review";
import type { StatedWindow } from "../drink-window";
import type { Claim } from "./claims";
import type { Bottle, Findings } from "./findings";

export type Timing = Pick<PlainWords, "keep" | "drinkWindow"> & { spans: Span[] };

/** Most wines are reviewed about this long after their harvest. */
const YEARS_TO_REVIEW = 2;
/** "The next few years" means soon. */
const A_FEW = 3;

function tastedIn({ dated }: Findings, { publishedAt }: Bottle): number | null {
  const date = publishedAt ?? dated;
  return date ? parseInt(date) : null;
}

function yearsOf(
  window: StatedWindow,
  tasted: number | null,
  vintage?: number | null,
): PlainWords["drinkWindow"] {
  const { waitYears, lastYears } = window;
  const base = tasted ?? (vintage ? vintage + YEARS_TO_REVIEW : null);
  const from = window.from ?? (base && waitYears ? base + waitYears : null);
  const start = from ?? base;
  const until = window.until ?? (start && lastYears ? start + lastYears : null);
  if (!from && !until) return null;
  return tasted || (window.from ?? window.until) ? { from, until } : { from, until, about: true };
}

/** Whether a window means "keep it". One that closes at once, on a date we can only guess, says neither. */
function keeps(
  window: StatedWindow,
  tasted: number | null,
  vintage?: number | null,
): boolean | null {
  const { from, until, waitYears, lastYears } = window;
  if (from || waitYears) return true;
  if (lastYears) return lastYears > A_FEW;
  if (tasted) return until! > tasted + 1;
  return !vintage || until! > vintage + YEARS_TO_REVIEW + 1 || null;
}

/** Whether to keep the wine, and the years in which to drink it. */
export function settleTiming(found: Findings, bottle: Bottle): Timing {
  const { claims, window } = found;
  const said = (...wanted: Claim[]): Span[] =>
    wanted.flatMap((claim) => claims.get(claim)?.spans ?? []);
  const tasted = tastedIn(found, bottle);
  const drinkWindow = window && yearsOf(window, tasted, bottle.vintage);
  const stated = window?.spans ?? [];
  const ready = drinkWindow ?? { from: null, until: null };
  const [later, soon] = [said("wait", "ages"), said("notForKeeping", "drinkSoon")];

  if (later.length > 0 && (claims.has("wait") || !claims.has("notForKeeping")))
    return { keep: true, drinkWindow, spans: stated.length > 0 ? stated : later };
  if (
    soon.length > 0 &&
    !window?.from &&
    (claims.has("notForKeeping") || (window?.lastYears ?? 0) <= A_FEW)
  )
    return { keep: false, drinkWindow: ready, spans: [...soon, ...stated] };
  if (window) return { keep: keeps(window, tasted, bottle.vintage), drinkWindow, spans: stated };
  const now = said("drinkNow");
  return {
    keep: now.length > 0 ? false : null,
    drinkWindow: now.length > 0 ? ready : null,
    spans: now,
  };
}
