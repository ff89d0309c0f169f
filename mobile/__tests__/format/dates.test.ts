import "@/lib/i18n";

import * as fc from "fast-check";

import { formatDayHeading, formatPeriod, getPeriod, toAthensDate, toAthensDateTime } from "@/lib/format";

test.each([
  ["2026-12-31T22:30:00Z", "2027-01-01"],
  ["2026-07-01T19:30:00Z", "2026-07-01"],
  ["2026-07-01T21:00:00Z", "2026-07-02"],
])("toAthensDate dates %s as %s", (instant, expected) => {
  expect(toAthensDate(instant)).toBe(expected);
});

test.each([
  ["2027-03-28T00:59:59Z", "2027-03-28T02:59:59"],
  ["2027-03-28T01:00:00Z", "2027-03-28T04:00:00"],
  ["2027-10-31T00:59:59Z", "2027-10-31T03:59:59"],
  ["2027-10-31T01:00:00Z", "2027-10-31T03:00:00"],
])("toAthensDateTime follows the clock change at %s", (instant, expected) => {
  expect(toAthensDateTime(instant)).toBe(expected);
});

test("toAthensDateTime agrees with the IANA time zone database", () => {
  const instants = fc.date({ min: new Date("2000-01-01"), max: new Date("2040-01-01"), noInvalidDate: true });
  fc.assert(
    fc.property(instants, (instant) => {
      const expected = instant.toLocaleString("sv-SE", { timeZone: "Europe/Athens" }).replace(" ", "T");
      expect(toAthensDateTime(instant)).toBe(expected);
    }),
    { seed: 1 },
  );
});

test("getPeriod steps back over the start of a year", () => {
  expect(getPeriod("quarter", -1, "2027-01-10")).toEqual({ dateFrom: "2026-10-01", dateTo: "2026-12-31" });
});

test.each([
  ["2027-02-01", "2027-02-28", "Φεβρουάριος 2027"],
  ["2027-04-01", "2027-06-30", "2ο τρίμηνο 2027"],
  ["2027-01-01", "2027-12-31", "Έτος 2027"],
  ["2027-01-02", "2027-01-09", "02/01/2027 – 09/01/2027"],
])("formatPeriod names %s to %s as %s", (dateFrom, dateTo, expected) => {
  expect(formatPeriod({ dateFrom, dateTo })).toBe(expected);
});

test.each([
  ["2027-01-11", "Σήμερα"],
  ["2027-01-10", "Χθες"],
  ["2027-01-09", "Σάββατο 9 Ιανουαρίου"],
  ["2026-12-31", "Πέμπτη 31 Δεκεμβρίου 2026"],
])("formatDayHeading names %s as %s", (date, expected) => {
  jest.useFakeTimers({ now: new Date("2027-01-10T23:00:00Z") });

  expect(formatDayHeading(date)).toBe(expected);
});
