import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { daysFrom } from '../progress/days.ts';
import { NOW, TODAY } from '../testing/index.ts';
import { reminderCalendar } from './calendar-file.ts';
import { planReminders } from './reminders.ts';

const zone = 'Europe/Paris';
const plan = (at, own) =>
  planReminders({ now: DateTime.fromISO(at, { zone }).toMillis(), zone, time: '19:00', studiedToday: false, ...own });
const clockTimes = ({ reminders }) =>
  reminders.map(({ at }) => DateTime.fromMillis(at, { zone }).toFormat('MM-dd HH:mm'));

test('studied on Monday morning: none on Monday, then one a day for 30 days', () => {
  const times = clockTimes(plan('2027-02-08T08:00', { studiedToday: true }));
  expect(times).toEqual(daysFrom('2027-02-09', 30).map((day) => `${day.slice(5)} 19:00`));
  expect(clockTimes(plan('2027-02-08T08:00'))[0]).toBe('02-08 19:00');
  expect(clockTimes(plan('2027-02-08T19:01'))[0]).toBe('02-09 19:00');
});

test('six launches and a change to 20:00 leave one a day, even after today has rung', () => {
  let previous = plan('2027-02-08T08:00');
  for (let launch = 0; launch < 6; launch++) previous = plan(`2027-02-08T19:1${launch}`, { previous });
  const times = clockTimes(plan('2027-02-08T19:30', { previous, time: '20:00' }));
  expect(times).toEqual(daysFrom('2027-02-09', 30).map((day) => `${day.slice(5)} 20:00`));
});

test.each([
  ['2027-03-28', '2027-03-28T01:30:00Z'],
  ['2027-10-31', '2027-10-31T00:30:00Z'],
])('02:30 in Paris rings exactly once on %s', (day, instant) => {
  const { reminders } = plan(`${day.slice(0, 8)}20T12:00`, { time: '02:30' });
  expect(reminders.filter((reminder) => reminder.day === day)).toEqual([{ day, at: Date.parse(instant) }]);
});

test('the calendar file repeats daily on the local clock, and text stays text', () => {
  const title = 'Réviser; vite, \\ bien\r\nEND:VEVENT';
  const description = 'é😀'.repeat(40);
  const file = reminderCalendar({ now: NOW, firstDay: TODAY, time: '19:05', title, description });
  expect(Math.max(...file.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  const lines = file.replaceAll('\r\n ', '').split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'DTSTAMP:20270210T100000Z',
      'DTSTART:20270210T190500',
      'RRULE:FREQ=DAILY',
      String.raw`SUMMARY:Réviser\; vite\, \\ bien\nEND:VEVENT`,
      `DESCRIPTION:${description}`,
    ]),
  );
  expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
});
