import { expect, test } from 'vitest';
import { aCard, anAttempt } from '../testing/index.ts';
import { localDay } from './days.ts';
import { nextCard, replayAttempts } from './leitner.ts';

test.each([
  ['acceptance 2: promotion', 2, true, 3, '2027-02-14'],
  ['acceptance 3: demotion', 4, false, 1, '2027-02-11'],
  ['a first answer, right', 0, true, 1, '2027-02-11'],
  ['a first answer, wrong', 0, false, 1, '2027-02-11'],
  ['into box 2', 1, true, 2, '2027-02-12'],
  ['into box 4', 3, true, 4, '2027-02-18'],
  ['the last box', 5, true, 5, '2027-02-26'],
])('%s', (_name, from, correct, box, dueOn) => {
  expect(nextCard(from ? aCard({ box: from }) : undefined, anAttempt({ correct }))).toMatchObject({ box, dueOn });
});

test.each([
  ['Europe/Paris', '2027-10-31T00:10+02:00', true, '2027-11-04'],
  ['America/Toronto', '2027-02-10T22:00-05:00', false, '2027-02-11'],
])('days are calendar days in %s', (zone, time, correct, dueOn) => {
  const attempt = anAttempt({ correct, localDate: localDay(Date.parse(time), zone) });
  expect(nextCard(aCard({ box: 2 }), attempt).dueOn).toBe(dueOn);
});

test('a card is stamped later than its last stamp, even by a slow clock', () => {
  const card = aCard({ lastReviewed: '2030-01-01T00:00:00.000Z' });
  expect(nextCard(card, anAttempt()).lastReviewed).toBe('2030-01-01T00:00:00.001Z');
});

test("a guest's answers are replayed onto the account's cards, oldest first", () => {
  const inBoxFour = () => aCard({ box: 4 });
  expect(replayAttempts(inBoxFour, [anAttempt()])).toMatchObject([{ box: 5 }]);
  const [wrong, right] = [anAttempt({ correct: false }), anAttempt()];
  expect(replayAttempts(inBoxFour, [right, wrong])).toMatchObject([{ box: 2 }]);
});
