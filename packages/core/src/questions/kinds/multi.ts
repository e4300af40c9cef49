import { type Infer, listOf } from '../../shape.ts';
import { type KindRules, countOf, explainedShape, keyFaults } from './kind.ts';
import { type PickAnswer, pickResults, readPicks } from './picks.ts';

export const choicePayloadShape = { options: listOf(explainedShape), correct: 'string[]' } as const;
export type ChoicePayload = Infer<typeof choicePayloadShape>;

/** Only an exact match scores. */
export const multi: KindRules<ChoicePayload, PickAnswer> = {
  read: ({ options }, stored) => readPicks(options, stored),
  key: ({ correct }) => [...correct],
  results: ({ options, correct }, answer) => pickResults(options, correct, answer),
  score: (results) => Number(countOf(results, 'wrong') + countOf(results, 'missed') === 0),
  faults: ({ options, correct }) => [
    ...keyFaults('option', options, correct),
    ...(options.length < 2 ? ['there must be at least two options'] : []),
  ],
};
