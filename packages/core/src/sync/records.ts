import { type Infer, idShape } from '../shape.ts';
import { languageShape } from '../text.ts';

/** A local calendar day, "2027-02-11". */
const dayShape = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/ as RegExp;
/** An ISO 8601 instant with its offset. Ours are always UTC with milliseconds. */
const instantShape = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/ as RegExp;
const shareShape = '0 <= number <= 1';
/** For records that merge by field: when each field was last set. */
const changedAtShape = { '[string]': instantShape } as const;

export const attemptShape = {
  id: '1 <= string <= 260',
  questionId: idShape,
  mode: "'study' | 'review' | 'mock'",
  correct: 'boolean',
  partialScore: shareShape,
  answeredAt: instantShape,
  durationSec: 'number.integer >= 0',
  localDate: dayShape,
  /** The options picked, in a choice question. */
  'picked?': 'string[] <= 12',
  /** The learner had already been shown the answer, so the forecast leaves this attempt out. */
  'answerSeen?': 'boolean',
} as const;
export type Attempt = Infer<typeof attemptShape>;

export const cardShape = {
  questionId: idShape,
  box: '1 <= number.integer <= 5',
  dueOn: dayShape,
  lastReviewed: instantShape,
} as const;
export type Card = Infer<typeof cardShape>;

export const mockSessionShape = {
  id: idShape,
  trackId: idShape,
  'examCode?': 'string <= 64',
  questionIds: 'string[] <= 500',
  answers: { '[string]': 'unknown' },
  flags: 'string[] <= 500',
  startedAt: instantShape,
  endsAt: instantShape,
  submittedAt: [instantShape, '|', 'null'],
  /** The mean partial score, from 0 to 1. */
  score: 'number',
  domainScores: { '[string]': 'number' },
  state: "'inProgress' | 'submitted' | 'expired'",
  'isFinalCheck?': 'boolean',
  'language?': languageShape,
  /** Foreground seconds by question id. */
  'secondsSpent?': { '[string]': 'number >= 0' },
  /** Decides between two copies of a mock in progress. */
  'updatedAt?': instantShape,
} as const;
export type MockSession = Infer<typeof mockSessionShape>;

export const settingsShape = {
  'language?': languageShape,
  'reminderOn?': 'boolean',
  'reminderTime?': /^([01]\d|2[0-3]):[0-5]\d$/ as RegExp,
  'streakCount?': 'number.integer >= 0',
  'lastStudyDate?': [dayShape, '|', 'null'],
  /** By exam code. Each exam's date merges on its own, stamped as "examDates.N10-009". */
  'examDates?': { '[string]': [dayShape, '|', 'null'] },
  /** By track id, the exam that Track Home follows. Stamped like `examDates`. */
  'followedExams?': { '[string]': 'string <= 64' },
  'changedAt?': changedAtShape,
} as const;
export type Settings = Infer<typeof settingsShape>;

/** What a learner keeps about one question besides answers. */
export const markShape = {
  questionId: idShape,
  'bookmarked?': 'boolean',
  'note?': 'string <= 2000',
  /** When the answer was first shown without an attempt, in search or a review. The earliest wins. */
  'revealedAt?': instantShape,
  'changedAt?': changedAtShape,
} as const;
export type Mark = Infer<typeof markShape>;

export const reportShape = {
  id: idShape,
  trackId: idShape,
  questionId: idShape,
  packVersion: 'number.integer > 0',
  language: languageShape,
  reason: "'wrongKey' | 'unclear' | 'translation' | 'outdated' | 'other'",
  note: 'string <= 2000',
  createdAt: instantShape,
} as const;
export type Report = Infer<typeof reportShape>;

export const entitlementShape = {
  trackIds: 'string[]',
  code: 'string',
  activatedAt: instantShape,
  expiresAt: [instantShape, '|', 'null'],
} as const;
/** `code` is masked but for its last four characters, since codes are stored hashed. */
export type Entitlement = Infer<typeof entitlementShape>;
