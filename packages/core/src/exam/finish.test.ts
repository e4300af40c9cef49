import { expect, test } from 'vitest';
import { entitySchemas } from '../schemas.ts';
import { toStamp } from '../sync/stamps.ts';
import { NOW, aMock, aQuestion } from '../testing/index.ts';
import { finishMock, isPass, scorePercent } from './finish.ts';
import { addMockSeconds, answerMockItem, formatCountdown, isOverdue, secondsLeft, toggleMockFlag } from './sitting.ts';

const minutes = (count) => NOW + count * 60_000;
const questions = [aQuestion('single'), aQuestion('order'), aQuestion('multi', { domainId: 'net-2' })];
const started = aMock({ questionIds: questions.map(({ id }) => id) });
const answered = answerMockItem(answerMockItem(started, 'q-single', ['a'], NOW), 'q-order', [...'abcd'], NOW);
const finish = (mock, now, own) => finishMock({ mock, questions, now, zone: 'Europe/Paris', ...own });

test('the countdown runs while the app is closed, and a clock set back adds no time beyond the whole', () => {
  expect(formatCountdown(secondsLeft(started, minutes(40)))).toBe('50:00');
  expect(formatCountdown(secondsLeft(started, minutes(-60)))).toBe('1:30:00');
  expect(secondsLeft(started, minutes(91))).toBe(0);
});

test('acceptance 5: reopened after its end, a mock is expired and scored once', () => {
  expect(isOverdue(answered, minutes(89))).toBe(false);
  expect(isOverdue(answered, minutes(91))).toBe(true);
  const { mock, attempts } = finish(answered, minutes(91));
  expect(mock).toMatchObject({ state: 'expired', submittedAt: null, domainScores: { 'net-1': 0.9, 'net-2': 0 } });
  expect(scorePercent(mock.score)).toBe(60);
  expect(attempts).toHaveLength(2);
  expect(finish(mock, minutes(92))).toEqual({ mock, attempts: [] });
});

test('two devices that expire a mock days apart write the same records', () => {
  expect(finish(answered, minutes(9000))).toEqual(finish(answered, minutes(91)));
});

test('submitting makes a valid attempt for each answered item', () => {
  const timed = addMockSeconds(addMockSeconds(answered, 'q-single', 10.2), 'q-single', 5);
  const marks = { 'q-order': { questionId: 'q-order', revealedAt: toStamp(NOW - 1) } };
  const { mock, attempts } = finish(timed, minutes(30), { marks });
  expect(mock).toMatchObject({ state: 'submitted', submittedAt: toStamp(minutes(30)) });
  expect(attempts).toMatchObject([
    { id: 'mock-1:q-single', mode: 'mock', durationSec: 15, picked: ['a'], localDate: '2027-02-10' },
    { id: 'mock-1:q-order', correct: true, partialScore: 0.8, answerSeen: true },
  ]);
  expect(attempts[0].answerSeen).toBeUndefined();
  expect(attempts.every((attempt) => entitySchemas.attempt.allows(attempt))).toBe(true);
  expect(entitySchemas.mockSession.allows(mock)).toBe(true);
});

test('flags toggle, and nothing changes once time is up', () => {
  const flagged = toggleMockFlag(started, 'q-multi', NOW);
  expect(flagged.flags).toEqual(['q-multi']);
  expect(toggleMockFlag(flagged, 'q-multi', NOW).flags).toEqual([]);
  expect(answerMockItem(started, 'q-single', ['a'], minutes(90))).toBe(started);
});

test('a score on the target passes, and one just under never shows the target', () => {
  expect(isPass(0.29, 29)).toBe(true);
  expect(isPass(0.7999, 80)).toBe(false);
  expect(scorePercent(0.7999)).toBe(79);
});
