import type { Question, Text } from '@certprep/core';
import type { QuestionSource, SourceLabel } from '../source/schemas.ts';

export const UNWRITTEN: Text = { en: '' };

const toText = (label: SourceLabel): Text => (typeof label === 'string' ? { en: label, fr: label } : label);
const letter = (index: number) => String.fromCharCode(97 + index);
const targetId = (index: number) => `t${index + 1}`;
const toParts = (parts: { text: SourceLabel; why?: Text }[]) =>
  parts.map(({ text, why = UNWRITTEN }, index) => ({ id: letter(index), text: toText(text), why }));
const keyOf = (parts: { correct?: boolean }[]) =>
  parts.flatMap(({ correct }, index) => (correct ? [letter(index)] : []));

/** Parts take their ids from their order in the source. */
export function compilePayload(source: QuestionSource): Question['payload'] {
  switch (source.kind) {
    case 'single':
    case 'multi':
      return { options: toParts(source.options), correct: keyOf(source.options) };
    case 'match':
      return {
        targets: source.pairs.map(({ target }, index) => ({ id: targetId(index), text: toText(target) })),
        items: toParts([...source.pairs.map(({ item, why }) => ({ text: item, why })), ...(source.decoys ?? [])]),
        correct: Object.fromEntries(source.pairs.map((_, index) => [letter(index), targetId(index)])),
      };
    case 'categorize': {
      const items = source.categories.flatMap((category, index) =>
        category.items.map((item) => ({ ...item, target: targetId(index) })),
      );
      return {
        targets: source.categories.map(({ name }, index) => ({ id: targetId(index), text: toText(name) })),
        items: toParts(items),
        correct: Object.fromEntries(items.map(({ target }, index) => [letter(index), target])),
      };
    }
    case 'order':
      return {
        steps: toParts([...source.steps, ...(source.decoys ?? [])]),
        correct: source.steps.map((_, index) => letter(index)),
      };
    case 'fillin':
      return {
        blanks: source.blanks.map(({ label, accepted, why = UNWRITTEN }, index) => ({
          id: letter(index),
          label: toText(label),
          accepted,
          why,
        })),
      };
    case 'hotspot':
      return {
        regions: source.regions.map(({ label, box: [x, y, width, height], why = UNWRITTEN }, index) => ({
          id: letter(index),
          label: toText(label),
          x,
          y,
          width,
          height,
          why,
        })),
        correct: keyOf(source.regions),
      };
  }
}
