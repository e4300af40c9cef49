import { type Language, type Question, mean } from '@certprep/core';
import { inLanguage } from './words.ts';

const longWords = (text: string) => new Set(text.toLowerCase().match(/\p{L}{4,}/gu));

/** Each trick picks the options that it rates highest. */
export const tricks = {
  'the longest option': (option: string) => option.length,
  'the shortest option': (option: string) => -option.length,
  'the option that echoes the stem': (option: string, stem: string) =>
    longWords(option).intersection(longWords(stem)).size,
};

/** What a trick scores on the single questions, from 0 to 100. Ties share the credit. */
export function guessingScore(
  questions: Question[],
  rate: (option: string, stem: string) => number,
  language: Language,
): number {
  const credits = questions.flatMap((question) => {
    if (question.kind !== 'single') return [];
    const { options, correct } = question.payload;
    const ratings = options.map(({ text }) => rate(inLanguage(text, language), inLanguage(question.stem, language)));
    const picked = options.filter((_, index) => ratings[index] === Math.max(...ratings));
    return picked.some(({ id }) => correct.includes(id)) ? 1 / picked.length : 0;
  });
  return 100 * mean(credits);
}
