import { t } from "i18next";

import { countDaysBetween, formatDate, formatDateWithPattern, getToday, type IsoDate } from "./dates";
import { findPeriodUnit, type Period } from "./periods";

/** "Σήμερα", "Χθες", "Σάββατο 9 Ιανουαρίου", and with the year when it is not the current one. */
export function formatDayHeading(date: IsoDate): string {
  const today = getToday();
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays === 0) return t("common.today");
  if (ageInDays === 1) return t("common.yesterday");
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDateWithPattern(date, isCurrentYear ? "EEEE d MMMM" : "EEEE d MMMM yyyy");
}

/** "Ιανουάριος 2027", "1ο τρίμηνο 2027", "Έτος 2027", one date, or a range of dates. */
export function formatPeriod(period: Period): string {
  const { dateFrom, dateTo } = period;
  const year = dateFrom.slice(0, 4);
  switch (findPeriodUnit(period)) {
    case "month":
      return formatDateWithPattern(dateFrom, "LLLL yyyy");
    case "quarter":
      return t("ui.period.quarterLabel", { quarter: formatDateWithPattern(dateFrom, "Q"), year });
    case "year":
      return t("ui.period.yearLabel", { year });
    default:
      return dateFrom === dateTo ? formatDate(dateFrom) : `${formatDate(dateFrom)} – ${formatDate(dateTo)}`;
  }
}
