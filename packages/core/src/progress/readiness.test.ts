import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { examsOf } from '../exam/exams.ts';
import { aCard, aCatalogEntry, aPack, aTrack, anAttempt, attemptsOn, progressAfter } from '../testing/index.ts';
import { examReadiness, objectiveReadiness } from './readiness.ts';

/** Each domain is [weight, attempts, correct, size, mastered]. */
function readinessOf(...domains) {
  const track = aTrack({ weights: domains.map(([weight]) => weight) });
  const { questions } = aPack({ track, choices: domains.map((domain) => domain[3]), reserved: 2 });
  const cards = {};
  const recent = {};
  domains.forEach(([, attempts, correct, , mastered], place) => {
    const id = `net-${place + 1}`;
    recent[id] = Array.from({ length: attempts }, (_, n) => anAttempt({ correct: n < correct }));
    for (let n = 0; n < mastered; n++) cards[`${id}-q${n}`] = aCard({ box: 3 });
    cards[`${id}-q${mastered}`] = aCard({ box: 2 });
    cards[`${id}-r0`] = cards[`${id}-removed`] = aCard({ box: 5 });
  });
  return examReadiness({ exam: examsOf(track)[0], questions, cards, recent });
}

test('acceptance 9: a domain has no value at 9 attempts, and one at 10', () => {
  expect(readinessOf([100, 9, 9, 10, 0])).toMatchObject({ overall: null, domains: [{ value: null }] });
  expect(readinessOf([100, 10, 10, 10, 0])).toMatchObject({ overall: 60, domains: [{ value: 60 }] });
});

test('20 of 30 right with 10 of 16 in box 3 is exactly 65', () => {
  const readiness = readinessOf([50, 30, 20, 16, 10], [50, 30, 30, 16, 14]);
  expect(readiness).toMatchObject({ overall: 80, isReady: true, domains: [{ value: 65 }, { value: 95 }] });
});

test('one domain below 65, or without a value, blocks "Ready"', () => {
  expect(readinessOf([10, 30, 19, 16, 10], [90, 30, 30, 16, 16]).isReady).toBe(false);
  expect(readinessOf([10, 9, 9, 16, 16], [90, 30, 30, 16, 16])).toMatchObject({ overall: 90, isReady: false });
});

test('thirds that add up to 80 are "Ready", whatever the weights', () => {
  const holds = (weight) => {
    const at80 = [30, 28, 15, 9];
    expect(readinessOf([weight, ...at80], [100 - weight, ...at80]).overall).toBe(80);
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: 99 }), holds), { seed: 4, numRuns: 30 });
  const thirds = readinessOf([50, 30, 30, 3, 1], [50, 30, 30, 3, 2]);
  expect(thirds).toMatchObject({ overall: 80, isReady: true });
});

test('a guest who answers the five previews ten times each is not "Ready"', () => {
  const { track, previews, domainSizes } = aCatalogEntry(aPack({ choices: 80 }));
  const progress = progressAfter(Array.from({ length: 10 }, () => attemptsOn(previews)).flat(), previews);
  const readiness = examReadiness({ exam: examsOf(track)[0], questions: previews, domainSizes, ...progress });
  expect(readiness).toMatchObject({ overall: 60.5, isReady: false });
});

test('a lab counts toward accuracy, and not toward the box share', () => {
  const { track, questions } = aPack();
  const labs = Array(10).fill({ id: 'lab', domainId: 'net-1' });
  const readiness = examReadiness({ exam: examsOf(track)[0], questions, ...progressAfter(attemptsOn(labs), labs) });
  expect(readiness.domains[0]).toMatchObject({ value: 60, size: 4, mastered: 0 });
});

test('an objective has a value from three answered questions', () => {
  const { track, questions } = aPack({ choices: 6 });
  const progress = progressAfter(attemptsOn(questions.slice(0, 5)));
  expect(objectiveReadiness(track.domains[0], questions, progress).map(({ value }) => value)).toEqual([60, null]);
});
