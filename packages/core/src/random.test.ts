import { expect, test } from 'vitest';
import { displayOrder } from './random.ts';

test('options keep their order through a restart', () => {
  expect(displayOrder([...'abcdef'], 'run', 'q')).toEqual(displayOrder([...'abcdef'], 'run', 'q'));
});

test('every order of four options is about as likely, even for seeds that differ by a digit', () => {
  const orders = Array.from({ length: 12_000 }, (_, run) => displayOrder([...'abcd'], `run-${run}`, 'q').join(''));
  const counts = Object.values(Object.groupBy(orders, (order) => order)).map((group) => group.length);
  expect(counts).toHaveLength(24);
  expect(Math.min(...counts)).toBeGreaterThan(420);
  expect(Math.max(...counts)).toBeLessThan(580);
});
