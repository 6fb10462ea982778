// Date pickers work in local time, so going through UTC would move an evening to the next day.

export function dayOfLocalDate(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export function localDateOfDay(day: string): Date {
  return new Date(`${day}T12:00:00`);
}
