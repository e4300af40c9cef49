import { expect, test } from 'vitest';
import { daysFrom, localDay } from './days.ts';
import { longestStreak, streakOf } from './streak.ts';

const inParis = (...times) => times.map((time) => localDay(Date.parse(time), 'Europe/Paris'));
const fiveDays = daysFrom('2027-10-26', 5);

test('a day of 25 hours counts once', () => {
  const days = [...fiveDays, ...inParis('2027-10-31T00:10+02:00', '2027-10-31T23:50+01:00')];
  expect(streakOf(days, '2027-10-31')).toEqual({ count: 6, studiedToday: true });
});

test('a missed day of 23 hours still breaks the streak', () => {
  expect(streakOf(inParis('2027-03-27T23:30+01:00', '2027-03-29T00:15+02:00'), '2027-03-29').count).toBe(1);
});

test('a streak lasts through the next day, then shows 0', () => {
  expect(streakOf(fiveDays, '2027-10-31')).toEqual({ count: 5, studiedToday: false });
  expect(streakOf(fiveDays, '2027-11-01').count).toBe(0);
  expect(longestStreak(['2027-11-02', ...fiveDays])).toBe(5);
});

test('flying west into yesterday costs nothing', () => {
  expect(streakOf(fiveDays, '2027-10-29').count).toBe(5);
});
