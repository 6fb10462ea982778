import moment from "moment-timezone";

// Node's own zone data predates the provinces that stopped changing their clocks in 2026.
export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** The calendar day in a zone at an instant. */
export function localDay(instant: Date, timeZone: string): string {
  const minutesBehind = moment.tz.zone(timeZone)?.utcOffset(instant.getTime()) ?? 0;
  return new Date(instant.getTime() - minutesBehind * 60_000).toISOString().slice(0, 10);
}

/** The instant of a wall-clock time ("2027-01-31", "2027-01-31T09:30") in a zone. */
export function localInstant(wallClock: string, timeZone: string): Date {
  return moment.tz(wallClock, timeZone).toDate();
}
