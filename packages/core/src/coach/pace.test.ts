import { expect, test } from 'vitest';
import { aMock } from '../testing/index.ts';
import { mockPace } from './pace.ts';

const pace = (secondsSpent) =>
  mockPace(aMock({ questionIds: Array.from({ length: 90 }, (_, n) => `q${n}`), secondsSpent }));

test('pace is judged on the items opened, so running out of time is not called fast', () => {
  expect(pace({ q0: 130, q1: 20, q2: 150 })).toMatchObject({
    secondsPerItem: 100,
    allowedPerItem: 60,
    verdict: 'tooSlow',
    slowIds: ['q2', 'q0'],
  });
  expect(pace({ q0: 58 }).verdict).toBe('tight');
  expect(pace({ q0: 40 }).verdict).toBe('comfortable');
  expect(pace(undefined)).toBeNull();
});
