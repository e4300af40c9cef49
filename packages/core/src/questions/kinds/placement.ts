import { type Infer, idShape, listOf } from '../../shape.ts';
import { textShape } from '../../text.ts';
import {
  type KindRules,
  explainedShape,
  idsOf,
  itemResult,
  keyFaults,
  readTexts,
  repeatedIdFaults,
  shareOfKey,
} from './kind.ts';

/** `correct` maps item id to target id; an item absent from it is a decoy. */
export const placementPayloadShape = {
  targets: listOf({ id: idShape, text: textShape }),
  items: listOf(explainedShape),
  correct: { '[string]': 'string' },
} as const;
export type PlacementPayload = Infer<typeof placementPayloadShape>;

/** Target id by item id, for the items placed so far. */
export type PlacementAnswer = Record<string, string>;

/** What `match` and `categorize` share. */
export const placement: KindRules<PlacementPayload, PlacementAnswer> = {
  read: ({ items, targets }, stored) =>
    Object.fromEntries(readTexts(items, stored).filter(([, target]) => idsOf(targets).includes(target))),
  key: ({ correct }) => ({ ...correct }),
  results({ items, correct }, answer) {
    const given = new Map(Object.entries(answer));
    const expected = new Map(Object.entries(correct));
    return idsOf(items).map((id) => itemResult(id, given.get(id) ?? null, expected.get(id) ?? null));
  },
  score: shareOfKey,
  faults: ({ items, targets, correct }) => [
    ...keyFaults('item', items, Object.keys(correct)),
    ...repeatedIdFaults('target', targets),
    ...Object.values(correct)
      .filter((id) => !idsOf(targets).includes(id))
      .map((id) => `the key names an unknown target, "${id}"`),
  ],
};
