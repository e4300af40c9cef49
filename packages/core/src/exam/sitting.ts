import { clamp } from '../collections.ts';
import type { Answer } from '../questions/scoring.ts';
import type { MockSession } from '../sync/records.ts';
import { stampAfter, stampTime } from '../sync/stamps.ts';

export const mockSeconds = ({ startedAt, endsAt }: MockSession): number =>
  (stampTime(endsAt) - stampTime(startedAt)) / 1000;

/** Counts to `endsAt`, so it runs on while the app is closed. */
export const secondsLeft = (mock: MockSession, now: number): number =>
  clamp(Math.ceil((stampTime(mock.endsAt) - now) / 1000), 0, mockSeconds(mock));

/** Time is up, and `finishMock` has yet to be called. */
export const isOverdue = (mock: MockSession, now: number): boolean =>
  mock.state === 'inProgress' && now >= stampTime(mock.endsAt);

/** "50:00", or "2:10:00" from an hour on. */
export function formatCountdown(seconds: number): string {
  const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');
  const rest = `${twoDigits((seconds % 3600) / 60)}:${twoDigits(seconds % 60)}`;
  return seconds >= 3600 ? `${Math.floor(seconds / 3600)}:${rest}` : rest;
}

/** Once the mock is over or its time is up, the same object comes back unchanged. */
function changed(mock: MockSession, questionId: string, now: number, change: Partial<MockSession>): MockSession {
  const isOpen = mock.state === 'inProgress' && !isOverdue(mock, now) && mock.questionIds.includes(questionId);
  return isOpen ? { ...mock, ...change, updatedAt: stampAfter(now, mock.updatedAt) } : mock;
}

export const answerMockItem = (mock: MockSession, questionId: string, answer: Answer, now: number): MockSession =>
  changed(mock, questionId, now, { answers: { ...mock.answers, [questionId]: answer } });

export function toggleMockFlag(mock: MockSession, questionId: string, now: number): MockSession {
  const others = mock.flags.filter((id) => id !== questionId);
  return changed(mock, questionId, now, { flags: mock.flags.includes(questionId) ? others : [...others, questionId] });
}

/** Adds foreground time on an item. It also works once time is up, for the item that was on screen. */
export function addMockSeconds(mock: MockSession, questionId: string, seconds: number): MockSession {
  if (mock.state !== 'inProgress' || !(seconds > 0)) return mock;
  const total = Math.min((mock.secondsSpent?.[questionId] ?? 0) + seconds, mockSeconds(mock));
  return { ...mock, secondsSpent: { ...mock.secondsSpent, [questionId]: Math.round(total * 10) / 10 } };
}
