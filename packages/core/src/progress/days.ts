import { DateTime } from 'luxon';

/** A local calendar day, "2027-02-11". Days compare as text. */
export type Day = string;

const DAY_MS = 86_400_000;

/** `zone` is an IANA name, or "system" for the device's own. Slow on Hermes: keep it out of loops. */
export function localDay(now: number, zone: string): Day {
  const day = DateTime.fromMillis(now, { zone }).toISODate();
  if (day === null) throw new RangeError(`No calendar day for ${now} in the zone "${zone}".`);
  return day;
}

// A day has no zone, so its arithmetic is done at midnight UTC, where every day lasts 24 hours.
export const addDays = (day: Day, count: number): Day =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, offset) => addDays(first, offset));
