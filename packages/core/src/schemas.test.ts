import { expect, test } from 'vitest';
import { catalogSchema, packSchema } from './schemas.ts';
import { aCatalogEntry, aPack } from './testing/index.ts';

test('a sound pack and its catalog entry are accepted', () => {
  const pack = aPack({ pbqs: 5, reserved: 1 });
  expect(packSchema.allows(pack)).toBe(true);
  expect(catalogSchema.allows({ tracks: [aCatalogEntry(pack)] })).toBe(true);
});

test.each([
  ['unknown option', (pack) => (pack.questions[0].payload.correct = ['z'])],
  ['used twice', (pack) => pack.questions.push(pack.questions[0])],
  ['no domain', (pack) => (pack.questions[0].domainId = 'other')],
  ['add up to 100', (pack) => (pack.track.domains[0].weightPercent = 1)],
  ['formatVersion', (pack) => (pack.formatVersion = 99)],
])('a pack is refused with "%s"', (words, spoil) => {
  const pack = aPack();
  spoil(pack);
  expect(packSchema(pack).summary).toContain(words);
});
