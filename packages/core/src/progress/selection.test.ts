import { expect, test } from 'vitest';
import { seededRandom } from '../random.ts';
import { TODAY, aCard, aPack, anAttempt, progressAfter } from '../testing/index.ts';
import { drillPool, nextReviewDay, reviewQueue, selectStudy } from './selection.ts';

const { questions } = aPack({ choices: [5, 1], pbqs: [0, 1], reserved: [1] });
const names = (items) => items.map(({ id }) => id.slice(4));
const on = (name, localDate, correct = true) => anAttempt({ questionId: `net-${name}`, localDate, correct });

test('study serves due cards, then unseen questions, then the weakest, and what was answered today last', () => {
  const progress = progressAfter([
    on('1-q0', TODAY, false),
    ...[1, 2, 3].map(() => on('1-q1', '2027-02-09')),
    ...[1, 2].map(() => on('1-q2', '2027-02-09')),
    on('1-q4', '2027-02-01'),
  ]);
  const input = { questions, progress, today: TODAY, random: seededRandom(1), domainIds: ['net-1'] };
  expect(names(selectStudy({ ...input, count: 10 }))).toEqual(['1-q4', '1-q3', '1-q2', '1-q1', '1-q0']);
  expect(selectStudy({ ...input, count: 2 })).toHaveLength(2);
});

test('the review queue holds overdue cards too, lowest box first, and none of a removed question', () => {
  const cards = {
    'net-1-q0': aCard({ box: 3, dueOn: '2027-01-01' }),
    'net-1-q1': aCard({ box: 1 }),
    'net-1-q2': aCard({ dueOn: '2027-02-13' }),
    'net-1-lab': aCard({ box: 2 }),
    removed: aCard(),
  };
  expect(names(reviewQueue([...questions, { id: 'net-1-lab' }], cards, TODAY))).toEqual(['1-q1', '1-lab', '1-q0']);
  expect(nextReviewDay(questions, cards, TODAY)).toBe('2027-02-13');
  expect(nextReviewDay(questions, {}, TODAY)).toBeNull();
});

test.each([
  [{ type: 'missed' }, ['1-q0']],
  [{ type: 'unseen' }, ['1-q2', '1-q3', '1-q4', '2-q0', '2-p0']],
  [{ type: 'bookmarked' }, ['1-q3']],
  [{ type: 'pbq' }, ['2-p0']],
  [{ type: 'objective', objectiveId: 'N10-009/1.1' }, ['1-q0', '1-q2', '1-q4']],
])('the drill %j', (drill, expected) => {
  const progress = progressAfter([on('1-q0', TODAY, false), on('1-q1', TODAY, false), on('1-q1', TODAY)]);
  progress.marks['net-1-q3'] = { questionId: 'net-1-q3', bookmarked: true };
  expect(names(drillPool(drill, questions, progress))).toEqual(expected);
});

test('a reserved question joins study once it is met', () => {
  const progress = progressAfter([on('1-r0', TODAY, false)]);
  expect(names(drillPool({ type: 'missed' }, questions, progress))).toEqual(['1-r0']);
});
