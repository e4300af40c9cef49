import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { NOW, aCard, aMock } from '../testing/index.ts';
import { changeMark, changeSettings, mergeMarks, mergeSettings } from './merge-fields.ts';
import { winningCard, winningMock } from './merge.ts';
import { capStamp, toStamp } from './stamps.ts';

const stamp = fc.constantFrom(toStamp(NOW), toStamp(NOW + 1));

test('the later review wins, whatever its offset, and a tie goes to the lower box', () => {
  const earlier = aCard({ box: 1, lastReviewed: '2027-02-10T11:00:00+02:00' });
  const later = aCard({ box: 4, lastReviewed: '2027-02-10T10:00:00Z' });
  expect(winningCard(earlier, later)).toBe(later);
  expect(winningCard(later, { ...later, box: 2 }).box).toBe(2);
  expect(winningCard(later, { ...later })).toBe(later);
});

test('a submitted mock beats an expired one, which beats one in progress', () => {
  const running = aMock({ updatedAt: toStamp(NOW + 9) });
  const expired = aMock({ state: 'expired' });
  const submitted = aMock({ state: 'submitted', submittedAt: toStamp(NOW) });
  expect(winningMock(running, expired)).toBe(expired);
  expect(winningMock(expired, submitted)).toBe(submitted);
  expect(winningMock(aMock(), running)).toBe(running);
  expect(winningMock(running, Object.fromEntries(Object.entries(running).reverse()))).toBe(running);
});

const cards = fc.record({ box: fc.integer({ min: 1, max: 5 }), lastReviewed: stamp }).map(aCard);
const mocks = fc
  .record({
    state: fc.constantFrom('inProgress', 'expired', 'submitted'),
    updatedAt: stamp,
    submittedAt: fc.option(stamp),
    flags: fc.subarray(['a', 'b']),
  })
  .map(aMock);

test.each([
  ['cards', cards, winningCard],
  ['mocks', mocks, winningMock],
])('%s converge in any order of arrival', (_name, record, winner) => {
  const holds = (copies) => void expect(copies.toReversed().reduce(winner)).toEqual(copies.reduce(winner));
  fc.assert(fc.property(fc.array(record, { minLength: 2 }), holds), { seed: 2 });
});

test('settings merge by field, and by exam within the dates', () => {
  const start = changeSettings({}, { language: 'en', examDates: { A: '2027-03-01', B: '2027-04-01' } }, NOW);
  const phone = changeSettings(start, { language: 'fr', examDates: { A: null } }, NOW + 1);
  const laptop = changeSettings(start, { reminderTime: '20:00', examDates: { B: '2027-05-01' } }, NOW + 2);
  const merged = mergeSettings(phone, laptop);
  expect(merged).toMatchObject({ language: 'fr', reminderTime: '20:00', examDates: { A: null, B: '2027-05-01' } });
  expect(mergeSettings(laptop, phone)).toEqual(merged);
});

test("onboarding defaults only fill gaps, and reminders stay each device's own", () => {
  const merged = mergeSettings({ language: 'fr', reminderOn: true }, { language: 'en', reminderTime: '19:00' });
  expect(merged).toEqual({ language: 'fr', reminderTime: '19:00', changedAt: {} });
  expect(changeSettings({ reminderOn: true }, { language: 'fr' }, NOW).reminderOn).toBe(true);
  expect(changeSettings({ reminderOn: true }, { reminderOn: false }, NOW).reminderOn).toBe(false);
});

test('a wrong clock neither blocks a change nor wins for ever', () => {
  const before = changeSettings({}, { language: 'fr' }, NOW);
  expect(changeSettings(before, { language: 'en' }, NOW - 86_400_000).language).toBe('en');
  expect(capStamp('2031-01-01T00:00:00Z', NOW)).toBe(toStamp(NOW));
  expect(capStamp('2026-01-01T00:00:00Z', NOW)).toBe('2026-01-01T00:00:00Z');
});

test('marks merge by field, and keep the earliest reveal', () => {
  const start = changeMark({ questionId: 'q' }, { bookmarked: true, note: 'old' }, NOW);
  const phone = { ...changeMark(start, { bookmarked: false }, NOW + 1), revealedAt: toStamp(NOW + 5) };
  const laptop = { ...changeMark(start, { note: '' }, NOW + 2), revealedAt: toStamp(NOW + 3) };
  expect(mergeMarks(phone, laptop)).toMatchObject({ bookmarked: false, note: '', revealedAt: toStamp(NOW + 3) });
  expect(mergeMarks(laptop, phone)).toEqual(mergeMarks(phone, laptop));
});
