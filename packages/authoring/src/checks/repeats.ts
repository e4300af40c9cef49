import type { Question } from '@certprep/core';
import { LANGUAGES, wordsOf } from './words.ts';

const MOST_SHARED_TRIPLES = 0.6;

/** Gives each question that repeats an earlier one, with what it repeats. */
export function* findRepeats(questions: Question[]): Generator<[Question, string]> {
  const firstUse = new Map<string, string>();
  const usersOf = new Map<string, Question[]>();
  for (const question of questions) {
    for (const field of ['hook', 'explanation'] as const) {
      for (const text of new Set(LANGUAGES.map((language) => question[field][language]))) {
        if (!text) continue;
        if (firstUse.has(text)) yield [question, `its ${field} is also that of ${firstUse.get(text)}`];
        else firstUse.set(text, question.id);
      }
    }
    const words = wordsOf(question.stem.en);
    const triples = new Set(words.slice(2).map((_, index) => words.slice(index, index + 3).join(' ')));
    const shared = new Map<Question, number>();
    for (const triple of triples) {
      const users = usersOf.get(triple) ?? [];
      for (const user of users) shared.set(user, (shared.get(user) ?? 0) + 1);
      users.push(question);
      usersOf.set(triple, users);
    }
    for (const [other, count] of shared)
      if (count / triples.size > MOST_SHARED_TRIPLES) yield [question, `its stem repeats that of ${other.id}`];
  }
}
