import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { examsOf } from '../exam/exams.ts';
import { seededRandom, shuffled } from '../random.ts';
import { TODAY, aPack, anAttempt, attemptsOn, progressAfter } from '../testing/index.ts';
import { estimateScore } from './estimate.ts';
import { finalCheckReason } from './final-check.ts';
import { forecastExam, freshAnswers } from './forecast.ts';

const { track, questions } = aPack({ choices: 60, reserved: 21 });
const [exam] = examsOf(track);
const bank = shuffled(
  questions.filter(({ reserved }) => !reserved),
  seededRandom(1),
);
const answering = (items, isRight) => items.map((q, n) => anAttempt({ questionId: q.id, correct: isRight(q, n) }));
const forecast = (attempts, own) =>
  forecastExam({ exam, questions, progress: progressAfter(attempts), today: TODAY, isReady: false, ...own });

test('nothing shows under 40 weighted answers, and the count still needed is exact', () => {
  const { status, answersNeeded } = forecast(attemptsOn(bank.slice(0, 10)));
  expect(status).toBe('needsData');
  expect(forecast(attemptsOn(bank.slice(0, 9 + answersNeeded))).status).toBe('needsData');
  expect(forecast(attemptsOn(bank.slice(0, 10 + answersNeeded))).status).toBe('shown');
});

test('memorising the bank moves nothing, and the forecast says that it disagrees with "Ready"', () => {
  const firsts = answering(bank, (_, n) => n % 5 < 3);
  const memorised = forecast([...firsts, ...attemptsOn(bank), ...attemptsOn(bank)], { isReady: true });
  expect(memorised).toMatchObject({
    verdict: 'unlikely',
    disagreement: 'readinessAhead',
    score: forecast(firsts).score,
  });
  expect(memorised.score).toBeCloseTo(0.6, 1);
});

test('a strong learner is told "likely", never certain, and it fades over a long break', () => {
  expect(forecast(attemptsOn(bank))).toMatchObject({ verdict: 'likely', chance: 0.99, disagreement: 'forecastAhead' });
  expect(forecast(attemptsOn(bank), { today: '2027-10-01' })).toMatchObject({ status: 'needsData', unmetCount: 105 });
});

test('an answer seen before the first attempt, on any device, is left out', () => {
  const [a, b, c] = bank;
  const progress = progressAfter([...attemptsOn([a], { answerSeen: true }), ...attemptsOn([a, b, c])]);
  progress.marks[b.id] = { questionId: b.id, revealedAt: '2027-02-01T00:00:00Z' };
  progress.marks[c.id] = { questionId: c.id, revealedAt: '2027-02-10T23:00:00Z' };
  expect(freshAnswers(questions, progress, TODAY)).toEqual([{ domainId: c.domainId, score: 1, ageDays: 0 }]);
});

test('it names the domain that loses most marks', () => {
  const { lever } = forecast(answering(bank, ({ domainId }, n) => domainId !== 'net-3' || n % 2 === 0));
  expect(lever).toMatchObject({ domainId: 'net-3', action: 'improve' });
});

test('nobody is told "likely" with a domain untried', () => {
  const result = forecast(attemptsOn(bank.filter(({ domainId }) => domainId !== 'net-4')));
  expect(result).toMatchObject({ verdict: 'uncertain', lever: { domainId: 'net-4', action: 'sample' } });
});

test('the same answers forecast more when the good ones are the latest', () => {
  const rising = forecast(answering(bank, (_, n) => n >= 150 || n % 2 === 0));
  const falling = forecast(answering(bank, (_, n) => n < 150 || n % 2 === 0));
  expect(rising.score).toBeGreaterThan(0.9);
  expect(falling.score).toBeLessThan(0.6);
});

test('fewer mistakes never lower the chance, up to a perfect record', () => {
  const chances = [2, 3, 5, 10, 30, 100, 1000].map((gap) => forecast(answering(bank, (_, n) => n % gap !== 1)).chance);
  expect(chances).toEqual(chances.toSorted((a, b) => a - b));
  expect([chances[0], chances.at(-1)]).toEqual([0.01, 0.99]);
});

test('the range always holds the estimate, within 0 and 1', () => {
  const answer = fc.record({
    domainId: fc.constantFrom('net-1', 'net-2'),
    score: fc.constantFrom(0, 0.5, 1, 1),
    ageDays: fc.nat(400),
  });
  const holds = (answers) => {
    const { low, score, high, chance } = estimateScore(answers, exam);
    expect(0 <= low && low < score && score < high && high <= 1 && chance > 0 && chance < 1).toBe(true);
  };
  fc.assert(fc.property(fc.array(answer, { maxLength: 400, size: 'max' }), holds), { seed: 6 });
});

test('the Final check is suggested when "Ready" or a week off, until it is used', () => {
  const reason = (own) =>
    finalCheckReason({ track, exam, questions, progress: progressAfter(), today: TODAY, isReady: false, ...own });
  expect(reason({ isReady: true })).toBe('ready');
  expect(reason({ examDate: '2027-02-17' })).toBe('examSoon');
  expect(reason({ examDate: '2027-02-18' })).toBeNull();
  expect(reason({ examDate: '2027-02-01' })).toBeNull();
  expect(reason({ isReady: true, progress: progressAfter(attemptsOn(questions)) })).toBeNull();
  expect(reason({ isReady: true, questions: bank })).toBeNull();
});
