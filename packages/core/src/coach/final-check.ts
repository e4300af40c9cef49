import { type MockRequest, outlineMock } from '../exam/build.ts';
import { type Day, daysBetween } from '../progress/days.ts';

export const FINAL_CHECK_DAYS_BEFORE = 7;

export interface FinalCheckInput extends MockRequest {
  today: Day;
  examDate?: Day | null;
  isReady: boolean;
}

/** The Final check tells something only while most of its questions are still unmet. */
export function hasFinalCheckLeft(request: MockRequest): boolean {
  const { questionCount, unmetCount } = outlineMock({ ...request, isFinalCheck: true });
  return unmetCount > questionCount / 2;
}

/** Why to suggest the Final check now, or null not to. */
export function finalCheckReason(input: FinalCheckInput): 'examSoon' | 'ready' | null {
  const daysLeft = input.examDate ? daysBetween(input.today, input.examDate) : -1;
  const isSoon = daysLeft > 0 && daysLeft <= FINAL_CHECK_DAYS_BEFORE;
  if (!(isSoon || input.isReady) || !hasFinalCheckLeft(input)) return null;
  return isSoon ? 'examSoon' : 'ready';
}
