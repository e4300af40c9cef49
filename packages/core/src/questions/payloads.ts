import { idShape, listOf } from '../shape.ts';
import { textShape } from '../text.ts';

const explained = { id: idShape, text: textShape, why: textShape } as const;
const named = { id: idShape, text: textShape } as const;

export const choicePayloadShape = { options: listOf(explained), correct: 'string[]' } as const;

/** For `match` and `categorize`. `correct` maps item id to target id; an item absent from it is a decoy. */
export const placementPayloadShape = {
  targets: listOf(named),
  items: listOf(explained),
  correct: { '[string]': 'string' },
} as const;

/** `correct` lists step ids in order; a step absent from it is a decoy. */
export const orderPayloadShape = { steps: listOf(explained), correct: 'string[]' } as const;

export const fillinPayloadShape = {
  blanks: listOf({ id: idShape, label: textShape, accepted: { en: 'string[]', 'fr?': 'string[]' }, why: textShape }),
} as const;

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
