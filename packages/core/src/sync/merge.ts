import { compareText } from '../collections.ts';
import type { Card, MockSession } from './records.ts';
import { stampTime } from './stamps.ts';

// Each choice here is a total order, so all devices reach the same record whatever the order of arrival.
// On a full tie the first argument is returned, so `winner(held, incoming) === held` means "nothing to write".

/** The later review wins. On a tie the more cautious card does: the lower box, then the earlier due date. */
export function winningCard(a: Card, b: Card): Card {
  const lead = stampTime(a.lastReviewed) - stampTime(b.lastReviewed) || b.box - a.box || compareText(b.dueOn, a.dueOn);
  return lead >= 0 ? a : b;
}

const STATE_RANK = { inProgress: 0, expired: 1, submitted: 2 } as const;

/** Submitted beats expired, which beats in progress. Then the first submission wins, then the latest change. */
export function winningMock(a: MockSession, b: MockSession): MockSession {
  const lead =
    STATE_RANK[a.state] - STATE_RANK[b.state] ||
    stampTime(b.submittedAt) - stampTime(a.submittedAt) ||
    stampTime(a.updatedAt) - stampTime(b.updatedAt) ||
    Object.keys(a.answers).length - Object.keys(b.answers).length ||
    compareText(canonicalJson(a), canonicalJson(b));
  return lead >= 0 ? a : b;
}

/** JSON with sorted keys, since a database may hand keys back in another order. */
export function canonicalJson(value: unknown): string {
  return JSON.stringify(value, (_key, part: unknown) =>
    typeof part === 'object' && part !== null && !Array.isArray(part)
      ? Object.fromEntries(Object.entries(part).sort(([a], [b]) => compareText(a, b)))
      : part,
  );
}
