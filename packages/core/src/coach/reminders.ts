import { DateTime } from 'luxon';
import { type Day, daysFrom, localDay } from '../progress/days.ts';

export const REMINDER_DAYS = 30;

export interface ReminderPlan {
  /** One for each of the next 30 days that needs one. `at` is in epoch milliseconds. */
  reminders: { day: Day; at: number }[];
  /** The last day on which a reminder went off. */
  remindedOn: Day | null;
}

export interface ReminderInput {
  now: number;
  zone: string;
  /** "HH:mm". */
  time: string;
  studiedToday: boolean;
  /** The plan that this one replaces, so that moving the time later cannot ring twice in a day. */
  previous?: ReminderPlan;
}

export function planReminders({ now, zone, time, studiedToday, previous }: ReminderInput): ReminderPlan {
  const today = localDay(now, zone);
  const remindedOn = previous?.reminders.filter(({ at }) => at <= now).pop()?.day ?? previous?.remindedOn ?? null;
  const reminders = daysFrom(today, REMINDER_DAYS + 1)
    .filter((day) => day !== remindedOn && !(studiedToday && day === today))
    .map((day) => ({ day, at: instantOf(day, time, zone) }))
    .filter(({ at }) => at > now)
    .slice(0, REMINDER_DAYS);
  return { reminders, remindedOn };
}

/** A time that the clocks skip moves on by the gap. Of a time that comes twice, the first is taken. */
function instantOf(day: Day, time: string, zone: string): number {
  const readings = DateTime.fromISO(`${day}T${time}`, { zone }).getPossibleOffsets();
  return Math.min(...readings.map((reading) => reading.toMillis()));
}
