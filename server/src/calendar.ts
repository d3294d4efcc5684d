import { DateTime, type DurationLike } from "luxon";

export const later = (instant: Date, duration: DurationLike): Date =>
  DateTime.fromJSDate(instant, { zone: "utc" }).plus(duration).toJSDate();

/** The calendar day in an IANA zone, as yyyy-mm-dd. */
export const localDay = (instant: Date, zone: string): string =>
  DateTime.fromJSDate(instant, { zone }).toFormat("yyyy-MM-dd", { locale: "en-US" });

/** When the local day that holds `instant` ends. */
export const nextMidnight = (instant: Date, zone: string): Date =>
  DateTime.fromJSDate(instant, { zone }).startOf("day").plus({ days: 1 }).startOf("day").toJSDate();
