import type { KindRules } from './kind.ts';
import { type ChoicePayload, multi } from './multi.ts';
import type { PickAnswer } from './picks.ts';

export const single: KindRules<ChoicePayload, PickAnswer> = {
  ...multi,
  faults: (payload) => [
    ...multi.faults(payload),
    ...(payload.correct.length > 1 ? ['a single-choice question has one correct option'] : []),
  ],
};
