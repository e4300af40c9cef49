import { nextCard } from '../progress/leitner.ts';
import { type QuestionSummary, type RecentAttempt, addToRecent, addToSummary } from '../progress/summary.ts';
import type { Attempt, Card, Mark, MockSession } from '../sync/records.ts';
import { toStamp } from '../sync/stamps.ts';

/** The day and the instant that the builders start from. */
export const TODAY = '2027-02-10';
export const NOW = Date.parse(`${TODAY}T10:00:00Z`);

let made = 0;

/** Correct unless told otherwise. Each has a new id, and comes a millisecond after the last one of its day. */
export function anAttempt(own: Partial<Attempt> = {}): Attempt {
  const { correct = true, localDate = own.answeredAt?.slice(0, 10) ?? TODAY } = own;
  made += 1;
  return {
    id: `attempt-${made}`,
    questionId: 'net-1-q0',
    mode: 'study',
    correct,
    partialScore: Number(correct),
    answeredAt: toStamp(Date.parse(`${localDate}T09:00:00Z`) + made),
    durationSec: 20,
    localDate,
    ...own,
  };
}

export const attemptsOn = (questions: readonly { id: string }[], own: Partial<Attempt> = {}): Attempt[] =>
  questions.map(({ id }) => anAttempt({ questionId: id, ...own }));

export const aCard = (own: Partial<Card> = {}): Card => ({
  questionId: 'net-1-q0',
  box: 1,
  dueOn: TODAY,
  lastReviewed: '2027-02-09T09:00:00.000Z',
  ...own,
});

export const aMock = (own: Partial<MockSession> = {}): MockSession => ({
  id: 'mock-1',
  trackId: 'net',
  examCode: 'N10-009',
  questionIds: ['net-1-q0'],
  answers: {},
  flags: [],
  startedAt: toStamp(NOW),
  endsAt: toStamp(NOW + 90 * 60_000),
  submittedAt: null,
  score: 0,
  domainScores: {},
  state: 'inProgress',
  ...own,
});

/** Folds attempts, in the order given, as the app does. `recent` needs `items` to know their domains. */
export function progressAfter(
  attempts: readonly Attempt[] = [],
  items: readonly { id: string; domainId: string }[] = [],
) {
  const domainIds = new Map(items.map(({ id, domainId }) => [id, domainId]));
  const cards: Record<string, Card> = {};
  const summaries: Record<string, QuestionSummary> = {};
  const marks: Record<string, Mark> = {};
  const recent: Record<string, RecentAttempt[]> = {};
  for (const attempt of attempts) {
    const id = attempt.questionId;
    const domainId = domainIds.get(id);
    cards[id] = nextCard(cards[id], attempt);
    summaries[id] = addToSummary(summaries[id], attempt);
    if (domainId) recent[domainId] = addToRecent(recent[domainId], attempt);
  }
  return { cards, summaries, marks, recent };
}
