import { rankedBy } from '../collections.ts';
import type { Attempt, Card } from '../sync/records.ts';
import { stampAfter, stampTime } from '../sync/stamps.ts';
import { type Day, addDays } from './days.ts';

/** Days until the next review, for boxes 1 to 5. */
export const BOX_INTERVALS = [1, 2, 4, 8, 16] as const;
export const MASTERED_FROM_BOX = 3;

type Answered = Pick<Attempt, 'questionId' | 'correct' | 'answeredAt' | 'localDate'>;

/** A first answer, right or wrong, makes a box 1 card. */
export function nextCard(card: Card | undefined, attempt: Answered): Card {
  const box = card && attempt.correct ? Math.min(card.box + 1, BOX_INTERVALS.length) : 1;
  return {
    questionId: attempt.questionId,
    box,
    dueOn: addDays(attempt.localDate, BOX_INTERVALS[box - 1] ?? 1),
    lastReviewed: stampAfter(stampTime(attempt.answeredAt), card?.lastReviewed),
  };
}

/** Plays answers, oldest first, onto the account's cards, and gives the cards that changed. */
export function replayAttempts(
  cardOf: (questionId: string) => Card | undefined,
  attempts: readonly Answered[],
): Card[] {
  const changed = new Map<string, Card>();
  for (const attempt of rankedBy(attempts, ({ answeredAt }) => [stampTime(answeredAt)])) {
    const { questionId } = attempt;
    changed.set(questionId, nextCard(changed.get(questionId) ?? cardOf(questionId), attempt));
  }
  return [...changed.values()];
}

export const isDue = (card: Card | undefined, today: Day): boolean => card !== undefined && card.dueOn <= today;

export const isMastered = (card: Card | undefined): boolean => card !== undefined && card.box >= MASTERED_FROM_BOX;
