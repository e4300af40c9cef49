import { type Infer, idShape, listOf } from '../../shape.ts';
import { textShape } from '../../text.ts';
import { type KindRules, countOf, keyFaults } from './kind.ts';
import { type PickAnswer, pickResults, readPicks } from './picks.ts';

/** Regions are in the units of the picture's viewBox. */
export const hotspotPayloadShape = {
  regions: listOf({
    id: idShape,
    label: textShape,
    x: 'number',
    y: 'number',
    width: 'number > 0',
    height: 'number > 0',
    why: textShape,
  }),
  correct: 'string[]',
} as const;
export type HotspotPayload = Infer<typeof hotspotPayloadShape>;

/** Wrong picks count against the score, so that picking everything does not pay. */
export const hotspot: KindRules<HotspotPayload, PickAnswer> = {
  read: ({ regions }, stored) => readPicks(regions, stored),
  key: ({ correct }) => [...correct],
  results: ({ regions, correct }, answer) => pickResults(regions, correct, answer),
  score: (results) => countOf(results, 'right') / Math.max(1, results.length - countOf(results, 'avoided')),
  faults: ({ regions, correct }) => keyFaults('region', regions, correct),
};
