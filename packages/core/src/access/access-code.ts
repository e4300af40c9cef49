export const ACCESS_CODE_LENGTH = 12;
/** What issued codes are drawn from. O and I are left out, since they read as 0 and 1. */
export const ACCESS_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const WELL_FORMED = new RegExp(`^[A-Z2-9]{${ACCESS_CODE_LENGTH}}$`);

/** Forgives case, spaces and hyphens, and reads 0 as O and 1 as I. Check the result with `isAccessCode`. */
export const normalizeAccessCode = (typed: string): string =>
  typed
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase()
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');

export const isAccessCode = (normalized: string): boolean => WELL_FORMED.test(normalized);
