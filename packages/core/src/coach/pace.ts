import { rankedBy, sum } from '../collections.ts';
import { mockSeconds } from '../exam/sitting.ts';
import type { MockSession } from '../sync/records.ts';

/** An item is slow when it takes this many times the exam's allowance. */
const SLOW_FACTOR = 2;
/** Above this share of the allowance, no time is left to go back over flagged items. */
const TIGHT_FROM = 0.9;

export interface Pace {
  secondsSpent: number;
  secondsAllowed: number;
  /** Over the items that the learner opened. */
  secondsPerItem: number;
  allowedPerItem: number;
  verdict: 'comfortable' | 'tight' | 'tooSlow';
  /** Slowest first. */
  slowIds: string[];
}

/** Foreground time against the mock's own allowance, extra time included. Null when no time was recorded. */
export function mockPace(mock: MockSession): Pace | null {
  const secondsOn = (id: string) => mock.secondsSpent?.[id] ?? 0;
  const opened = mock.questionIds.filter((id) => secondsOn(id) > 0);
  if (opened.length === 0) return null;
  const secondsSpent = sum(opened.map(secondsOn));
  const secondsAllowed = mockSeconds(mock);
  const secondsPerItem = secondsSpent / opened.length;
  const allowedPerItem = secondsAllowed / mock.questionIds.length;
  const used = secondsPerItem / allowedPerItem;
  const slow = opened.filter((id) => secondsOn(id) > SLOW_FACTOR * allowedPerItem);
  return {
    secondsSpent,
    secondsAllowed,
    secondsPerItem,
    allowedPerItem,
    verdict: used > 1 ? 'tooSlow' : used > TIGHT_FROM ? 'tight' : 'comfortable',
    slowIds: rankedBy(slow, (id) => [-secondsOn(id)]),
  };
}
