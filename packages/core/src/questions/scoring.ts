import { categorize } from './kinds/categorize.ts';
import { fillin } from './kinds/fillin.ts';
import { hotspot } from './kinds/hotspot.ts';
import type { ItemResult, KindRules } from './kinds/kind.ts';
import { match } from './kinds/match.ts';
import { multi } from './kinds/multi.ts';
import { order } from './kinds/order.ts';
import { single } from './kinds/single.ts';
import { type QuestionKind, type QuestionOf, isPbq } from './question.ts';

const definitions = { single, multi, match, categorize, order, fillin, hotspot };

export type AnswerOf<Kind extends QuestionKind> = ReturnType<(typeof definitions)[Kind]['key']>;
export type Answer = AnswerOf<QuestionKind>;

const kinds: { [Kind in QuestionKind]: KindRules<QuestionOf<Kind>['payload'], AnswerOf<Kind>> } = definitions;

/** The partial score from which a PBQ or a lab counts as correct. */
export const CORRECT_FROM = 0.8;

export interface Outcome {
  correct: boolean;
  partialScore: number;
}

export interface Scored extends Outcome {
  items: ItemResult[];
  /** The options picked, in a choice question. */
  picked?: string[];
}

export const outcomeOf = (partialScore: number): Outcome => ({ partialScore, correct: partialScore >= CORRECT_FROM });

/** Any stored value as an answer that fits the question. What does not fit is dropped. */
export const readAnswer = <Kind extends QuestionKind>(question: QuestionOf<Kind>, stored: unknown): AnswerOf<Kind> =>
  kinds[question.kind].read(question.payload, stored);

export const emptyAnswer = <Kind extends QuestionKind>(question: QuestionOf<Kind>): AnswerOf<Kind> =>
  readAnswer(question, undefined);

export const keyAnswer = <Kind extends QuestionKind>(question: QuestionOf<Kind>): AnswerOf<Kind> =>
  kinds[question.kind].key(question.payload);

export function scoreAnswer<Kind extends QuestionKind>(question: QuestionOf<Kind>, stored: unknown): Scored {
  const rules = kinds[question.kind];
  const items = rules.results(question.payload, readAnswer(question, stored));
  const scored = { ...outcomeOf(rules.score(items)), items };
  return isPbq(question) ? scored : { ...scored, picked: items.filter(isGiven).map(({ id }) => id) };
}

/** True once anything is picked, placed or typed. */
export const isAnswered = <Kind extends QuestionKind>(question: QuestionOf<Kind>, stored: unknown): boolean =>
  scoreAnswer(question, stored).items.some(isGiven);

/** Why a question of the right shape still cannot be asked. Empty for a sound one. */
export function questionFaults<Kind extends QuestionKind>(question: QuestionOf<Kind>): string[] {
  const faults = kinds[question.kind].faults(question.payload);
  return question.kind === 'hotspot' && !question.imageUrl ? [...faults, 'a hotspot needs a picture'] : faults;
}

const isGiven = ({ given }: ItemResult): boolean => given !== null;
