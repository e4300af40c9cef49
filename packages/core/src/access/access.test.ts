import { expect, test } from 'vitest';
import { NOW, aPack } from '../testing/index.ts';
import { ACCESS_CODE_ALPHABET, isAccessCode, normalizeAccessCode } from './access-code.ts';
import { accessibleQuestions, trackAccess } from './entitlements.ts';

test('acceptance 1: a guest has one preview for each of five domains', () => {
  const { questions } = aPack();
  expect(accessibleQuestions(questions, trackAccess([], 'net', NOW))).toHaveLength(5);
  expect(accessibleQuestions(questions, 'expired')).toHaveLength(5);
  expect(accessibleQuestions(questions, 'unlocked')).toHaveLength(20);
});

test('an entitlement covers its own tracks until it expires', () => {
  const dated = { trackIds: ['net'], expiresAt: '2027-02-10T11:00:00+01:00' };
  expect(trackAccess([dated], 'net', NOW - 1)).toBe('unlocked');
  expect(trackAccess([dated], 'net', NOW)).toBe('expired');
  expect(trackAccess([dated], 'sec', NOW - 1)).toBe('locked');
  expect(trackAccess([dated, { trackIds: ['net'], expiresAt: null }], 'net', NOW)).toBe('unlocked');
});

test('typing a code forgives case, spaces, hyphens, 0 and 1', () => {
  expect(normalizeAccessCode(' ab01-cdef\u2013 2345\n')).toBe('ABOICDEF2345');
  expect(isAccessCode('ABOICDEF2345')).toBe(true);
  expect(['ABCDEFGH234', 'ABCDEFGH23456', 'ABCDEFGH234É'].some(isAccessCode)).toBe(false);
  expect(ACCESS_CODE_ALPHABET).not.toMatch(/[OI01]/);
});
