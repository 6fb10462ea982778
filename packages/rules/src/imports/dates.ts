import type { DateOrder } from "@wrs/schemas/import-mapping";
import { addDays } from "../days";
import { foldText } from "../text";

export interface FileDate {
  day: string;
  /** The wall clock, as 21:05:00. */
  time: string;
  /** As Z or -05:00, when the text names its zone. */
  offset?: string;
  /** Set when the day can be read in only one order, which then tells the file's. */
  proves?: DateOrder;
}

const MONTHS = "jan fe[bv] mar a[pv]r ma[yi] (jun|juin) (jul|juil) a(ug|ou) sep oct nov dec"
  .split(" ")
  .map((start) => new RegExp(`^${start}`));
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun|lun|mardi|mer|jeu|ven|sam|dim)[a-z]*\.?,? /i;
const CLOCK =
  /(?:T|,? )(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(?:([ap])\.?m\.?)? ?(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;
const SPREADSHEET_SERIAL = /^[2-7]\d{4}(\.\d+)?$/;
const SPREADSHEET_EPOCH = "1899-12-30";

function twoDigits(value: number | string): string {
  return String(value).padStart(2, "0");
}

function calendarDay(year: string, month: number | string, day: string): string | undefined {
  const century = year.length === 2 ? (Number(year) < 70 ? "20" : "19") : "";
  const text = `${century}${year}-${twoDigits(month)}-${twoDigits(day)}`;
  const isReal = /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text));
  return isReal && addDays(text, 0) === text ? text : undefined;
}

function readDay(
  text: string,
  order?: DateOrder,
): Pick<FileDate, "day" | "proves"> | "ambiguous" | null {
  const parts = foldText(text.replace(WEEKDAY, "").replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3"))
    .replace(/(\d)(st|nd|rd|th|er)\b/, "$1")
    .replace(/(\d)([a-z]+)(\d)/, "$1 $2 $3")
    .split(" ");
  if (parts.length !== 3) return null;
  const [first = "", second = "", third = ""] = parts;
  const month = (word: string): number | string =>
    MONTHS.findIndex((start) => start.test(word)) + 1 || word;

  // In Canada, 27-01-31 often starts with its year.
  if (!order && /^\d\d-\d\d-\d\d$/.test(text) && calendarDay(first, second, third))
    return "ambiguous";

  const yearFirst = /^\d{4}$/.test(first);
  const dayFirst = yearFirst
    ? calendarDay(first, month(second), third)
    : calendarDay(third, month(second), first);
  const monthFirst = yearFirst ? undefined : calendarDay(third, month(first), second);
  if (dayFirst && monthFirst && dayFirst !== monthFirst)
    return order ? { day: order === "dmy" ? dayFirst : monthFirst } : "ambiguous";
  const day = dayFirst ?? monthFirst;
  if (!day) return null;
  const tellsOrder = !yearFirst && dayFirst !== monthFirst && !/[a-z]/.test(first + second);
  return tellsOrder ? { day, proves: dayFirst ? "dmy" : "mdy" } : { day };
}

/** Reads a date as people and spreadsheets write it, in English or French. Null if it is no date. */
export function readFileDate(text: string, order?: DateOrder): FileDate | "ambiguous" | null {
  if (SPREADSHEET_SERIAL.test(text)) {
    const instant = new Date(
      Date.parse(SPREADSHEET_EPOCH) + Math.round(Number(text) * 86_400) * 1000,
    ).toISOString();
    return { day: instant.slice(0, 10), time: instant.slice(11, 19) };
  }
  const clock = CLOCK.exec(text);
  const day = readDay(text.slice(0, clock?.index), order);
  if (day === null || day === "ambiguous") return day;

  const [, hours = "0", minutes = "00", seconds = "00", half, zone] = clock ?? [];
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hours);
  if (hour > 23 || Number(minutes) > 59 || Number(seconds) > 59) return null;
  const time = `${twoDigits(hour)}:${minutes}:${seconds}`;
  if (!zone) return { ...day, time };
  const offset = /\d/.test(zone)
    ? `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : "00"}`
    : "Z";
  return Number.isNaN(Date.parse(`${day.day}T${time}${offset}`)) ? null : { ...day, time, offset };
}
