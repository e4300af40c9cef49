import type { Day } from '../progress/days.ts';
import { toStamp } from '../sync/stamps.ts';

export interface CalendarReminder {
  now: number;
  firstDay: Day;
  /** "HH:mm". */
  time: string;
  title: string;
  description: string;
  url?: string;
}

const MAX_LINE_OCTETS = 75;

/** An iCalendar file with one daily event, for browsers, which cannot schedule a notification. */
export function reminderCalendar({ now, firstDay, time, title, description, url }: CalendarReminder): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Cert Prep//Daily reminder//EN',
    'BEGIN:VEVENT',
    // With one id and a rising sequence, a calendar can replace the event when the file is imported again.
    'UID:certprep-daily-reminder',
    `SEQUENCE:${Math.floor(now / 60_000)}`,
    `DTSTAMP:${compact(toStamp(now).slice(0, 19))}Z`,
    // No zone: the event follows the local clock through travel and summer time.
    `DTSTART:${compact(`${firstDay}T${time}:00`)}`,
    'DURATION:PT15M',
    'RRULE:FREQ=DAILY',
    'TRANSP:TRANSPARENT',
    `SUMMARY:${escaped(title)}`,
    `DESCRIPTION:${escaped(description)}`,
    ...(url ? [`URL:${url.replace(/\s/g, encodeURIComponent)}`] : []),
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    'TRIGGER:PT0S',
    `DESCRIPTION:${escaped(title)}`,
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${folded(line)}\r\n`).join('');
}

const compact = (dateTime: string): string => dateTime.replace(/[^\dT]/g, '');

const escaped = (text: string): string => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

/** Breaks a long line between characters, never inside one. */
function folded(line: string): string {
  let octets = 0;
  return [...line]
    .map((character) => {
      const size = encodeURIComponent(character).replace(/%../g, '.').length;
      const isFull = octets + size > MAX_LINE_OCTETS;
      octets = (isFull ? 1 : octets) + size;
      return isFull ? `\r\n ${character}` : character;
    })
    .join('');
}
