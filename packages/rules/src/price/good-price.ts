import type { PricePoint, PriceVerdict } from "@wrs/schemas/price";
import { daysBetween } from "../days";
import { formatCents } from "./money";

/** A month's lists are 28 days apart at least. */
const ENOUGH_DAYS = 28;
/** For this long, a rise is news. */
const RECENT_DAYS = 90;

/** "December", or "March 2025" when the month alone could be taken for a later one. */
function monthOf(day: string, today: string): string {
  const year = daysBetween(day, today) > 300 ? "numeric" : undefined;
  return new Date(day).toLocaleDateString("en-CA", { timeZone: "UTC", month: "long", year });
}

/** The price that held for the most days, and the later of two that held as long. */
function usualCents(points: readonly PricePoint[], today: string): number {
  const days = new Map<number, number>();
  for (const [place, { day, cents }] of points.entries())
    days.set(cents, (days.get(cents) ?? 0) + daysBetween(day, points[place + 1]?.day ?? today));
  return [...days].reduce((most, each) => (each[1] >= most[1] ? each : most))[0];
}

/** "Is this a good price?", in one line from a listing's own history. Null when that is too short. */
export function judgePrice(points: readonly PricePoint[], today: string): PriceVerdict | null {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || daysBetween(first.day, last.day) < ENOUGH_DAYS) return null;
  const { cents } = last;
  const say = (kind: PriceVerdict["kind"], text: string): PriceVerdict => ({ kind, text, cents });
  const gapTo = (other: number): string => formatCents(Math.abs(cents - other));

  const place = points.findLastIndex((point) => point.cents !== cents);
  const before = points[place];
  if (!before) return say("usual", `Its usual price, unchanged since ${monthOf(first.day, today)}`);
  const lowest = Math.min(...points.map((point) => point.cents));
  const usual = usualCents(points, today);
  const recent = daysBetween(points[place + 1]!.day, today) <= RECENT_DAYS;
  if (cents === lowest && (recent || cents !== usual))
    return say("low", `The lowest price that we have seen since ${monthOf(first.day, today)}`);
  // The end of a sale is no rise.
  const regular = points.findLast((point, at) => at <= place && !point.sale);
  if (recent && regular && regular.cents < cents)
    return say("high", `Up ${gapTo(regular.cents)} since ${monthOf(regular.day, today)}`);
  if (cents === usual) {
    const low = lowest < cents ? `, though it has been ${formatCents(lowest)}` : "";
    return say("usual", `Its usual price${low}`);
  }
  return cents < usual
    ? say("low", `${gapTo(usual)} below its usual price`)
    : say("high", `${gapTo(usual)} above its usual price`);
}
