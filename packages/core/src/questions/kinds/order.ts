import { type Infer, listOf } from '../../shape.ts';
import { type KindRules, explainedShape, idsOf, itemResult, keyFaults, shareOfKey } from './kind.ts';

/** `correct` lists step ids in order; a step absent from it is a decoy. */
export const orderPayloadShape = { steps: listOf(explainedShape), correct: 'string[]' } as const;
export type OrderPayload = Infer<typeof orderPayloadShape>;

/** A step id for each place of the key, or null where the place is unfilled. */
export type OrderAnswer = (string | null)[];

const placeOf = (id: string, list: OrderAnswer): number | null => (list.includes(id) ? list.indexOf(id) : null);

/** Scored by position. */
export const order: KindRules<OrderPayload, OrderAnswer> = {
  read({ steps, correct }, stored) {
    const list: unknown[] = Array.isArray(stored) ? stored : [];
    return correct.map((_, place) => idsOf(steps).find((id) => list.indexOf(id) === place) ?? null);
  },
  key: ({ correct }) => [...correct],
  results: ({ steps, correct }, answer) =>
    idsOf(steps).map((id) => itemResult(id, placeOf(id, answer), placeOf(id, correct))),
  score: shareOfKey,
  faults: ({ steps, correct }) => keyFaults('step', steps, correct),
};
