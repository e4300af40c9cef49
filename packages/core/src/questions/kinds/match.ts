import { duplicatesIn } from '../../collections.ts';
import type { KindRules } from './kind.ts';
import { type PlacementAnswer, type PlacementPayload, placement } from './placement.ts';

/** A target holds one item. */
export const match: KindRules<PlacementPayload, PlacementAnswer> = {
  ...placement,
  read(payload, stored) {
    const placed = placement.read(payload, stored);
    const crowded = duplicatesIn(Object.values(placed));
    return Object.fromEntries(Object.entries(placed).filter(([, target]) => !crowded.includes(target)));
  },
  faults: (payload) => [
    ...placement.faults(payload),
    ...duplicatesIn(Object.values(payload.correct)).map((id) => `the key puts two items on the target "${id}"`),
  ],
};
