import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfQuarter } from "date-fns/startOfQuarter";
import { startOfYear } from "date-fns/startOfYear";

import { getToday, toIsoDate, type IsoDate } from "./dates";

/** Both dates are inclusive. */
export interface Period {
  dateFrom: IsoDate;
  dateTo: IsoDate;
}

export type PeriodUnit = "month" | "quarter" | "year";

const PERIOD_UNITS = {
  month: { monthCount: 1, getStart: startOfMonth<Date> },
  quarter: { monthCount: 3, getStart: startOfQuarter<Date> },
  year: { monthCount: 12, getStart: startOfYear<Date> },
};

/** Returns the whole calendar `unit` that contains `date`, moved by `offset` units (-1 is the previous one). */
export function getPeriod(unit: PeriodUnit, offset = 0, date: IsoDate = getToday()): Period {
  const { monthCount, getStart } = PERIOD_UNITS[unit];
  const start = addMonths(getStart(parseISO(date)), offset * monthCount);
  return { dateFrom: toIsoDate(start), dateTo: toIsoDate(endOfMonth(addMonths(start, monthCount - 1))) };
}

export function arePeriodsEqual(first: Period, second: Period): boolean {
  return first.dateFrom === second.dateFrom && first.dateTo === second.dateTo;
}

/** Returns the unit that `period` covers exactly, or undefined for any other range. */
export function findPeriodUnit(period: Period): PeriodUnit | undefined {
  const units: PeriodUnit[] = ["month", "quarter", "year"];
  return units.find((unit) => arePeriodsEqual(getPeriod(unit, 0, period.dateFrom), period));
}
