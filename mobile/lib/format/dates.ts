import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { el } from "date-fns/locale/el";
import { parseISO } from "date-fns/parseISO";

/** A calendar date as "YYYY-MM-DD". */
export type IsoDate = string;
/** An ISO 8601 timestamp with an offset, a Date, or milliseconds since the epoch. */
export type Instant = string | Date | number;

const HOUR_MS = 3_600_000;
const MARCH = 2;
const OCTOBER = 9;

/** EU daylight saving time starts and ends on the last Sunday of the month, at 01:00 UTC. */
function getClockChangeTime(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0));
  return Date.UTC(year, monthIndex, lastDay.getUTCDate() - lastDay.getUTCDay(), 1);
}

/** Returns "YYYY-MM-DDTHH:mm:ss" in Europe/Athens. It avoids `Intl`, whose time zone support is incomplete in Hermes. */
export function toAthensDateTime(instant: Instant): string {
  const date = new Date(instant);
  const time = date.getTime();
  const year = date.getUTCFullYear();
  const isDaylightSavingTime = time >= getClockChangeTime(year, MARCH) && time < getClockChangeTime(year, OCTOBER);
  return new Date(time + (isDaylightSavingTime ? 3 : 2) * HOUR_MS).toISOString().slice(0, 19);
}

export function toAthensDate(instant: Instant): IsoDate {
  return toAthensDateTime(instant).slice(0, 10);
}

export function getToday(): IsoDate {
  return toAthensDate(Date.now());
}

/** Returns the calendar date of `date` in the device's time zone: the inverse of date-fns's `parseISO`. */
export function toIsoDate(date: Date): IsoDate {
  return format(date, "yyyy-MM-dd");
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Formats `date` in Greek with a date-fns `pattern`. */
export function formatDateWithPattern(date: IsoDate, pattern: string): string {
  return format(parseISO(date), pattern, { locale: el });
}

/** "2027-01-09" gives "09/01/2027". */
export function formatDate(date: IsoDate): string {
  return date.split("-").reverse().join("/");
}

/** "11:42" in Athens. */
export function formatTime(instant: Instant): string {
  return toAthensDateTime(instant).slice(11, 16);
}

/** "09/01/2027 11:42" in Athens. */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(toAthensDate(instant))} ${formatTime(instant)}`;
}
