import type { AnswerOf, ItemResult, Language, QuestionKind, QuestionOf } from '@certprep/core';

export type KindProps<Kind extends QuestionKind> = FormProps<QuestionOf<Kind>, AnswerOf<Kind>>;

interface FormProps<Asked, Given> {
  question: Asked;
  answer: Given;
  language: Language;
  /** Seeds the shuffle, so that one showing keeps its order. */
  runId: string;
  onChange: (answer: Given) => void;
  /** Given once the key is revealed, in the payload's order. */
  results?: ItemResult[];
}

export const toggled = (ids: string[], id: string) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
