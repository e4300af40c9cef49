import { expect, test } from 'vitest';
import { TODAY, aCard } from '../testing/index.ts';
import { leitnerLoad, streakCalendar } from './load.ts';

test('overdue cards count today, and those of removed questions nowhere', () => {
  const cards = { a: aCard({ dueOn: '2027-01-01' }), b: aCard({ box: 3, dueOn: '2027-02-12' }), removed: aCard() };
  const { boxes, days } = leitnerLoad([{ id: 'a' }, { id: 'b' }, { id: 'unseen' }], cards, TODAY, 4);
  expect(boxes.map(({ count }) => count)).toEqual([1, 0, 1, 0, 0]);
  expect(days.map(({ count }) => count)).toEqual([1, 0, 1, 0]);
});

test('the calendar ends with the week of today', () => {
  const weeks = streakCalendar(['2027-02-09'], TODAY, 2);
  expect(weeks[0][0].day).toBe('2027-02-01');
  expect(weeks[1].slice(0, 4).map(({ state }) => state)).toEqual(['missed', 'studied', 'today', 'ahead']);
  expect(streakCalendar([], TODAY, 1, 0)[0][0].day).toBe('2027-02-07');
});
