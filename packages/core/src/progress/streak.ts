import { type Day, addDays } from './days.ts';

export interface Streak {
  /** 0 once a whole day has been missed. */
  count: number;
  studiedToday: boolean;
}

/** `studyDays` holds the `localDate` of every attempt. */
export function streakOf(studyDays: Iterable<Day>, today: Day): Streak {
  const days = new Set(studyDays);
  // After a flight west, the last study day can be the device's tomorrow.
  const end = [1, 0, -1].map((offset) => addDays(today, offset)).find((day) => days.has(day));
  let count = 0;
  while (end && days.has(addDays(end, -count))) count += 1;
  return { count, studiedToday: days.has(today) };
}

export function longestStreak(studyDays: Iterable<Day>): number {
  const endingOn = new Map<Day, number>();
  for (const day of [...new Set(studyDays)].sort()) endingOn.set(day, (endingOn.get(addDays(day, -1)) ?? 0) + 1);
  return Math.max(0, ...endingOn.values());
}
