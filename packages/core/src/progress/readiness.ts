import type { ById } from '../collections.ts';
import type { Domain, Exam } from '../pack/track.ts';
import type { Question } from '../questions/question.ts';
import { isMastered } from './leitner.ts';
import { type Progress, RECENT_ATTEMPTS, type RecentAttempt } from './summary.ts';

export const READINESS_MIN_ATTEMPTS = 10;
export const READY_OVERALL = 80;
export const READY_EACH_DOMAIN = 65;
/** Answered questions that an objective needs before it shows a value. */
export const OBJECTIVE_MIN_ANSWERED = 3;

type BankQuestion = Pick<Question, 'id' | 'domainId' | 'objectiveId' | 'reserved'>;

interface Tally {
  /** The answers that accuracy rests on, and how many of them were correct. */
  attempts: number;
  correct: number;
  /** The unreserved questions, and how many of them are in box 3 or higher. */
  size: number;
  mastered: number;
}

export interface DomainReadiness extends Tally {
  domainId: string;
  weightPercent: number;
  /** From 0 to 100, or null for "Not enough data". Round it down to show it, so that 64.9 never reads 65. */
  value: number | null;
}

export interface ObjectiveReadiness extends Tally {
  objectiveId: string;
  value: number | null;
}

export interface Readiness {
  overall: number | null;
  isReady: boolean;
  domains: DomainReadiness[];
}

export interface ReadinessInput {
  exam: Exam;
  questions: readonly BankQuestion[];
  cards: Progress['cards'];
  /** By domain id, oldest first, as `addToRecent` keeps them. Lab attempts belong here too. */
  recent: ById<readonly RecentAttempt[]>;
  /** The catalog's sizes, for when `questions` holds only the previews. */
  domainSizes?: ById<number>;
}

export function examReadiness({ exam, questions, cards, recent, domainSizes }: ReadinessInput): Readiness {
  const domains = exam.domains.map(({ id, weightPercent }): DomainReadiness => {
    const bank = questions.filter(({ domainId, reserved }) => domainId === id && !reserved);
    const answers = (recent[id] ?? []).slice(-RECENT_ATTEMPTS);
    const tally = { ...tallyOf(bank, answers, cards), size: Math.max(bank.length, domainSizes?.[id] ?? 0) };
    return { domainId: id, weightPercent, ...tally, value: valueOf(tally, READINESS_MIN_ATTEMPTS) };
  });
  const overall = domains.some(({ value }) => value !== null) ? weightedMean(domains) : null;
  const isReady = (overall ?? 0) >= READY_OVERALL && domains.every(({ value }) => (value ?? 0) >= READY_EACH_DOMAIN);
  return { overall, isReady, domains };
}

/** The domain's formula, with accuracy taken from the latest answer to each of the objective's questions. */
export function objectiveReadiness(
  domain: Domain,
  questions: readonly BankQuestion[],
  { cards, summaries }: Progress,
): ObjectiveReadiness[] {
  return domain.objectives.map(({ id }) => {
    const bank = questions.filter(({ objectiveId, reserved }) => objectiveId === id && !reserved);
    const answers = bank.flatMap((question) => summaries[question.id]?.last ?? []);
    const tally = tallyOf(bank, answers, cards);
    return { objectiveId: id, ...tally, value: valueOf(tally, OBJECTIVE_MIN_ANSWERED) };
  });
}

const tallyOf = (bank: BankQuestion[], answers: RecentAttempt[], cards: Progress['cards']): Tally => ({
  attempts: answers.length,
  correct: answers.filter(({ correct }) => correct).length,
  size: bank.length,
  mastered: bank.filter(({ id }) => isMastered(cards[id])).length,
});

// Values stay fractions of integers until one last division, so a value on a threshold is never a hair below it.
function fractionOf({ attempts, correct, size, mastered }: Tally): [top: number, bottom: number] {
  const questions = Math.max(1, size);
  return [60 * correct * questions + 40 * mastered * attempts, attempts * questions];
}

function valueOf(tally: Tally, minAttempts: number): number | null {
  const [top, bottom] = fractionOf(tally);
  return tally.attempts < minAttempts ? null : top / bottom;
}

function weightedMean(domains: DomainReadiness[]): number {
  let top = BigInt(0);
  let bottom = BigInt(1);
  for (const domain of domains.filter(({ value }) => value !== null)) {
    const [ownTop, ownBottom] = fractionOf(domain);
    top = top * BigInt(ownBottom) + BigInt(ownTop * domain.weightPercent) * bottom;
    bottom *= BigInt(ownBottom);
  }
  const precision = 1e9;
  return Number((top * BigInt(precision)) / (bottom * BigInt(100))) / precision;
}
