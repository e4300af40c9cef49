import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ALL_KINDS, aQuestion } from '../testing/index.ts';
import { emptyAnswer, isAnswered, keyAnswer, outcomeOf, questionFaults, readAnswer, scoreAnswer } from './scoring.ts';

describe.each(ALL_KINDS)('%s', (kind) => {
  const question = aQuestion(kind);

  test('the key scores 1, and the empty answer 0', () => {
    expect(questionFaults(question)).toEqual([]);
    expect(scoreAnswer(question, keyAnswer(question))).toMatchObject({ correct: true, partialScore: 1 });
    expect(scoreAnswer(question, emptyAnswer(question))).toMatchObject({ correct: false, partialScore: 0 });
    expect(isAnswered(question, keyAnswer(question))).toBe(true);
    expect(isAnswered(question, emptyAnswer(question))).toBe(false);
  });

  test('any stored value scores from 0 to 1, and reads as an answer that survives storage', () => {
    const id = fc.constantFrom(...'abcdefxyz', '__proto__', 'constructor');
    const stored = fc.oneof(fc.anything(), fc.array(fc.option(id)), fc.dictionary(id, id));
    const holds = (value) => {
      const answer = readAnswer(question, value);
      const { partialScore } = scoreAnswer(question, value);
      expect(partialScore >= 0 && partialScore <= 1).toBe(true);
      expect(readAnswer(question, JSON.parse(JSON.stringify(answer)))).toEqual(answer);
    };
    fc.assert(fc.property(stored, holds), { seed: 1, numRuns: 300 });
  });
});

test('acceptance 8: four of five steps in place score 0.8 and count as correct', () => {
  for (const answer of [[...'abcdf'], ['a', 'b', null, 'd', 'e']]) {
    expect(scoreAnswer(aQuestion('order'), answer)).toMatchObject({ partialScore: 0.8, correct: true });
  }
  expect(outcomeOf(0.79).correct).toBe(false);
});

test.each([
  ['single', ['a', 'b'], 0],
  ['multi', ['b', 'a'], 1],
  ['multi', ['a'], 0],
  ['multi', ['a', 'b', 'c'], 0],
  ['match', { a: 'x', b: 'y', d: 'z' }, 2 / 3],
  ['match', { a: 'x', b: 'x', c: 'x' }, 0],
  ['categorize', { a: 'x', b: 'x', c: 'x', d: 'y' }, 0.75],
  ['order', [...'bcdea'], 0],
  ['order', [...'aaaaa'], 0.2],
  ['hotspot', ['a'], 0.5],
  ['hotspot', ['a', 'c'], 1 / 3],
  ['hotspot', [...'abcd'], 0.5],
  ['fillin', { a: 'Liste d’accès ' }, 1],
  ['fillin', { a: "liste d'acce\u0300s" }, 1],
  ['fillin', { a: ' ACCESS   list' }, 1],
  ['fillin', { a: 'access-list' }, 0],
])('%s answered %j scores %d', (kind, answer, score) => {
  expect(scoreAnswer(aQuestion(kind), answer).partialScore).toBe(score);
});

test('punctuation counts in a fill-in, and spaces alone are no answer', () => {
  const question = aQuestion('fillin');
  question.payload.blanks[0].accepted = { en: ['192.168.11.0'] };
  expect(scoreAnswer(question, { a: '192.168.1.10' }).correct).toBe(false);
  expect(isAnswered(question, { a: '  ' })).toBe(false);
});

test('each item says what was given and what was expected', () => {
  expect(scoreAnswer(aQuestion('match'), { a: 'x', b: 'z' }).items).toEqual([
    { id: 'a', status: 'right', given: 'x', expected: 'x' },
    { id: 'b', status: 'wrong', given: 'z', expected: 'y' },
    { id: 'c', status: 'missed', given: null, expected: 'z' },
    { id: 'd', status: 'avoided', given: null, expected: null },
  ]);
  expect(scoreAnswer(aQuestion('multi'), ['c', 'gone']).picked).toEqual(['c']);
});

test.each([
  ['single', { correct: ['a', 'b'] }, 'one correct option'],
  ['multi', { correct: [] }, 'names no option'],
  ['match', { correct: { a: 'x', b: 'x' } }, 'two items'],
  ['match', { correct: { a: 'q' } }, 'unknown target'],
  ['categorize', { correct: { a: 'x' } }, 'no category'],
  ['order', { correct: ['a', 'a'] }, 'twice'],
  ['order', { steps: [{ id: 'a' }, { id: 'a' }] }, 'used twice'],
  ['hotspot', { correct: ['z'] }, 'unknown region'],
  ['fillin', { blanks: [{ id: 'a', accepted: { en: [' '] } }] }, 'accepted answer'],
])('a %s payload with %j is unsound', (kind, change, words) => {
  const question = aQuestion(kind);
  expect(questionFaults({ ...question, payload: { ...question.payload, ...change } }).join()).toContain(words);
});
