import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { seededRandom, shuffled } from '../random.ts';
import { toStamp } from '../sync/stamps.ts';
import { NOW, anAttempt } from '../testing/index.ts';
import { addToRecent, addToSummary } from './summary.ts';

const fold = (attempts) => ({
  summary: attempts.reduce(addToSummary, undefined),
  recent: attempts.reduce(addToRecent, undefined),
});

test('any order of arrival gives the same summary and the same latest 30', () => {
  const results = fc.array(fc.tuple(fc.nat(20), fc.boolean()), { minLength: 1, maxLength: 70, size: 'max' });
  const holds = (list, seed) => {
    const attempts = list
      .toSorted(([a], [b]) => a - b)
      .map(([ms, correct], place) => anAttempt({ id: String(100 + place), answeredAt: toStamp(NOW + ms), correct }));
    const { summary, recent } = fold(shuffled(attempts, seededRandom(seed)));
    expect(summary).toMatchObject({
      count: attempts.length,
      correctCount: attempts.filter(({ correct }) => correct).length,
      first: { id: attempts[0].id },
      last: { id: attempts.at(-1).id },
    });
    expect(recent.map(({ id }) => id)).toEqual(attempts.slice(-30).map(({ id }) => id));
  };
  fc.assert(fc.property(results, fc.nat(), holds), { seed: 3 });
});
