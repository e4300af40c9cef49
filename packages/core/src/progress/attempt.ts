import type { Outcome } from '../questions/scoring.ts';
import type { Attempt } from '../sync/records.ts';
import { toStamp } from '../sync/stamps.ts';
import type { Day } from './days.ts';

const MAX_PICKED = 12;

export interface AttemptInput {
  id: string;
  questionId: string;
  mode: Attempt['mode'];
  /** From `scoreAnswer`, or from `outcomeOf` for a lab. */
  outcome: Outcome & { picked?: string[] };
  now: number;
  today: Day;
  /** Foreground time only. */
  seconds: number;
  answerSeen?: boolean;
}

export function createAttempt({ outcome, now, today, seconds, answerSeen, ...named }: AttemptInput): Attempt {
  return {
    id: named.id,
    questionId: named.questionId,
    mode: named.mode,
    correct: outcome.correct,
    partialScore: outcome.partialScore,
    answeredAt: toStamp(now),
    durationSec: Math.max(0, Math.round(seconds) || 0),
    localDate: today,
    ...(outcome.picked && { picked: outcome.picked.slice(0, MAX_PICKED) }),
    ...(answerSeen && { answerSeen }),
  };
}
