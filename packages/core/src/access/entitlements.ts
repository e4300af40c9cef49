import type { Entitlement } from '../sync/records.ts';
import { stampTime } from '../sync/stamps.ts';

export type TrackAccess = 'unlocked' | 'expired' | 'locked';
type Grant = Pick<Entitlement, 'trackIds' | 'expiresAt'>;

export function trackAccess(entitlements: readonly Grant[], trackId: string, now: number): TrackAccess {
  const covering = entitlements.filter(({ trackIds }) => trackIds.includes(trackId));
  if (covering.some(({ expiresAt }) => expiresAt === null || stampTime(expiresAt) > now)) return 'unlocked';
  return covering.length > 0 ? 'expired' : 'locked';
}

export const isEntitled = (entitlements: readonly Grant[], trackId: string, now: number): boolean =>
  trackAccess(entitlements, trackId, now) === 'unlocked';

/** Previews are open to everyone, the rest only on an unlocked track. */
export const accessibleQuestions = <Item extends { isPreview: boolean }>(
  questions: readonly Item[],
  access: TrackAccess,
): Item[] => questions.filter(({ isPreview }) => isPreview || access === 'unlocked');
