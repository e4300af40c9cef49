import type { KindRules } from './kind.ts';
import { type PlacementAnswer, type PlacementPayload, placement } from './placement.ts';

/** A category holds any number of items. There are no decoys, since placing one would cost nothing. */
export const categorize: KindRules<PlacementPayload, PlacementAnswer> = {
  ...placement,
  faults: (payload) => [
    ...placement.faults(payload),
    ...payload.items
      .filter(({ id }) => !Object.keys(payload.correct).includes(id))
      .map(({ id }) => `the item "${id}" has no category`),
  ],
};
