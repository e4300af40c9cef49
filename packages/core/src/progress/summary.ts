import { type ById, compareText } from '../collections.ts';
import type { Attempt, Card, Mark } from '../sync/records.ts';
import { stampTime } from '../sync/stamps.ts';

// No rule reads the whole history. Attempts are folded, once each and in any order, into these small records.

/** How many of a domain's latest attempts readiness looks at. */
export const RECENT_ATTEMPTS = 30;

export type AttemptDigest = Pick<
  Attempt,
  'id' | 'answeredAt' | 'localDate' | 'correct' | 'partialScore' | 'answerSeen'
>;
export type RecentAttempt = Pick<Attempt, 'id' | 'answeredAt' | 'correct'>;

export interface QuestionSummary {
  count: number;
  correctCount: number;
  first: AttemptDigest;
  last: AttemptDigest;
}

/** What the rules know of a learner. Each record is by question or lab id. */
export interface Progress {
  cards: ById<Card>;
  summaries: ById<QuestionSummary>;
  marks: ById<Mark>;
}

const byTime = (a: RecentAttempt, b: RecentAttempt): number =>
  stampTime(a.answeredAt) - stampTime(b.answeredAt) || compareText(a.id, b.id);

export function addToSummary(summary: QuestionSummary | undefined, attempt: AttemptDigest): QuestionSummary {
  const { id, answeredAt, localDate, correct, partialScore, answerSeen } = attempt;
  const digest = { id, answeredAt, localDate, correct, partialScore, ...(answerSeen && { answerSeen }) };
  return {
    count: (summary?.count ?? 0) + 1,
    correctCount: (summary?.correctCount ?? 0) + Number(correct),
    first: summary && byTime(summary.first, digest) <= 0 ? summary.first : digest,
    last: summary && byTime(summary.last, digest) >= 0 ? summary.last : digest,
  };
}

/** The latest 30 of the given attempts, oldest first. Lists kept by question can be joined into their domain's. */
export const latestAttempts = (attempts: readonly RecentAttempt[]): RecentAttempt[] =>
  [...attempts].sort(byTime).slice(-RECENT_ATTEMPTS);

export function addToRecent(recent: readonly RecentAttempt[] | undefined, attempt: RecentAttempt): RecentAttempt[] {
  const { id, answeredAt, correct } = attempt;
  const all = [...(recent ?? []).filter((held) => held.id !== id), { id, answeredAt, correct }];
  const previous = all[all.length - 2];
  // Nearly every attempt is the newest, and needs no sorting.
  return previous && byTime(previous, attempt) > 0 ? latestAttempts(all) : all.slice(-RECENT_ATTEMPTS);
}

/** The learner has answered the question, or has been shown its answer. */
export const isMet = (id: string, { summaries, marks }: Progress): boolean =>
  summaries[id] !== undefined || marks[id]?.revealedAt !== undefined;

/** What study, search and ordinary mocks may show: a reserved question stays hidden until it is met. */
export const openItems = <Item extends { id: string; reserved?: boolean }>(
  items: readonly Item[],
  progress: Progress,
): Item[] => items.filter(({ id, reserved }) => !reserved || isMet(id, progress));
