import { type Day, addDays, daysFrom } from '../progress/days.ts';
import { BOX_INTERVALS } from '../progress/leitner.ts';
import type { Progress } from '../progress/summary.ts';

export interface LeitnerLoad {
  boxes: { box: number; intervalDays: number; count: number }[];
  /** From today, which also holds the overdue cards. */
  days: { day: Day; count: number }[];
}

/** Counts only the cards of the given questions and labs, so those of removed questions are left out. */
export function leitnerLoad(
  items: readonly { id: string }[],
  cards: Progress['cards'],
  today: Day,
  dayCount = 7,
): LeitnerLoad {
  const held = items.flatMap(({ id }) => cards[id] ?? []);
  return {
    boxes: BOX_INTERVALS.map((intervalDays, place) => ({
      box: place + 1,
      intervalDays,
      count: held.filter(({ box }) => box === place + 1).length,
    })),
    days: daysFrom(today, dayCount).map((day) => ({
      day,
      count: held.filter(({ dueOn }) => (day === today ? dueOn <= day : dueOn === day)).length,
    })),
  };
}

export interface CalendarDay {
  day: Day;
  state: 'studied' | 'missed' | 'today' | 'ahead';
}

/** Whole weeks, the last of which holds today. `weekStartsOn` is 0 for Sunday and 1 for Monday. */
export function streakCalendar(studyDays: Iterable<Day>, today: Day, weekCount = 5, weekStartsOn = 1): CalendarDay[][] {
  const studied = new Set(studyDays);
  const intoWeek = (new Date(today).getUTCDay() - weekStartsOn + 7) % 7;
  return Array.from({ length: weekCount }, (_, week) =>
    daysFrom(addDays(today, (week - weekCount + 1) * 7 - intoWeek), 7).map((day) => ({
      day,
      state: studied.has(day) ? 'studied' : day < today ? 'missed' : day === today ? 'today' : 'ahead',
    })),
  );
}
