import moment from "moment-timezone";

// Node's own zone data predates the provinces that stopped changing their clocks in 2026.
export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

const MINUTE_MS = 60_000;
/** A scan asks for today once for each listing. */
const lastDays = new Map<string, { minute: number; day: string }>();

/** The calendar day in a zone at an instant. */
export function localDay(instant: Date, timeZone: string): string {
  const minute = Math.floor(instant.getTime() / MINUTE_MS);
  const last = lastDays.get(timeZone);
  if (last?.minute === minute) return last.day;
  const minutesBehind = moment.tz.zone(timeZone)?.utcOffset(instant.getTime()) ?? 0;
  const day = new Date((minute - minutesBehind) * MINUTE_MS).toISOString().slice(0, 10);
  lastDays.set(timeZone, { minute, day });
  return day;
}

/** The instant of a wall-clock time ("2027-01-31", "2027-01-31T09:30") in a zone. */
export function localInstant(wallClock: string, timeZone: string): Date {
  return moment.tz(wallClock, timeZone).toDate();
}
