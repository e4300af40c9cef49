import { clamp, sum } from '../collections.ts';
import type { Exam } from '../pack/track.ts';

/** A first attempt at a question whose answer the learner had not seen. */
export interface FreshAnswer {
  domainId: string;
  /** The partial score, as a mock would count it. */
  score: number;
  ageDays: number;
}

export interface ForecastModel {
  /** An answer's weight halves with this many later fresh answers, and again with this many days. */
  halfLifeAnswers: number;
  halfLifeDays: number;
  /** How many answers' worth of the learner's own mean each domain starts from. */
  shrinkage: number;
  /** How strongly a trend is doubted. At Infinity the forecast is a plain average, which lags behind a learner. */
  trendDoubt: number;
  /** Standard deviation, as an angle (see `toAngle`), for what practice cannot show: another author's questions, and the day. */
  examGap: number;
}

/** docs/forecast.md says how these were chosen. */
export const FORECAST_MODEL: ForecastModel = {
  halfLifeAnswers: 150,
  halfLifeDays: 60,
  shrinkage: 20,
  trendDoubt: 30,
  examGap: 0.06,
};

export interface DomainEstimate {
  domainId: string;
  weightPercent: number;
  answers: number;
  score: number;
}

export interface Estimate {
  /** The expected score on unseen questions, from 0 to 1. */
  score: number;
  /** Four sittings in five should fall between these. */
  low: number;
  high: number;
  /** Of reaching the target. Never 0 or 1. */
  chance: number;
  weightedAnswers: number;
  domains: DomainEstimate[];
}

type Target = Pick<Exam, 'domains'> & { mockConfig: Pick<Exam['mockConfig'], 'questionCount' | 'passPercent'> };

const Z_80_PERCENT = 1.2816;
const NEVER_CERTAIN = 0.01;

/** A beta posterior for each domain, shrunk toward the learner's own mean and moved along their trend. `answers` are oldest first. */
export function estimateScore(answers: readonly FreshAnswer[], exam: Target, model = FORECAST_MODEL): Estimate {
  const weighted = answers.map(({ domainId, score, ageDays }, place) => {
    const age = (answers.length - 1 - place) / model.halfLifeAnswers;
    return { domainId, score, age, weight: 0.5 ** (age + ageDays / model.halfLifeDays) };
  });
  const overall = posterior(weighted, 0.5, 2);
  const domains = exam.domains.map(({ id, weightPercent }) => {
    const own = weighted.filter(({ domainId }) => domainId === id);
    const belief = posterior(own, overall.mean, model.shrinkage);
    return { domainId: id, weightPercent, share: weightPercent / 100, answers: own.length, ...belief };
  });

  const average = sum(domains.map(({ share, mean }) => share * mean));
  // What the domains borrow from the overall mean is one error that they all share, so it does not average out.
  const borrowed = sum(domains.map(({ share, priorShare }) => share * priorShare));
  const { questionCount, passPercent } = exam.mockConfig;
  const trend = trendOf(weighted, model.trendDoubt);
  const gain = trend.gain / (2 * Math.sqrt(overall.mean * (1 - overall.mean)));
  const atPresent = (share: number) => clamp(fromAngle(toAngle(share) + gain), NEVER_CERTAIN, 1 - NEVER_CERTAIN);
  const score = atPresent(average);
  // Each source of error, as one over the number of answers behind it. The last is the exam's own draw.
  const noise =
    sum(domains.map((domain) => domain.share ** 2 * domain.noise)) +
    borrowed ** 2 * overall.noise +
    trend.noise +
    1 / questionCount;
  const spread = Math.sqrt(noise / 4 + model.examGap ** 2);
  const passMark = Math.max(0, Math.ceil((passPercent * questionCount) / 100) - 0.5) / questionCount;
  const chance = normalCdf((toAngle(score) - toAngle(passMark)) / spread);

  return {
    score,
    low: fromAngle(toAngle(score) - Z_80_PERCENT * spread),
    high: fromAngle(toAngle(score) + Z_80_PERCENT * spread),
    chance: clamp(chance, NEVER_CERTAIN, 1 - NEVER_CERTAIN),
    weightedAnswers: overall.weight,
    domains: domains.map(({ domainId, weightPercent, answers, mean }) => ({
      domainId,
      weightPercent,
      answers,
      score: atPresent(mean),
    })),
  };
}

interface Weighted {
  score: number;
  weight: number;
  /** In half-lives of later answers. */
  age: number;
}

/** How far the learner has moved since the average answer was given, by ridge regression of score on age. */
function trendOf(answers: Weighted[], doubt: number) {
  const total = (valueOf: (answer: Weighted) => number) => sum(answers.map((one) => one.weight * valueOf(one)));
  const meanAge = total(({ age }) => age) / (total(() => 1) || 1);
  const evidence = total(({ age }) => (age - meanAge) ** 2) + doubt;
  const gainPerAge = total(({ age, score }) => (meanAge - age) * score) / evidence;
  return { gain: gainPerAge * meanAge, noise: meanAge ** 2 / evidence };
}

function posterior(answers: Weighted[], priorMean: number, priorWeight: number) {
  const weight = sum(answers.map((answer) => answer.weight));
  const total = weight + priorWeight;
  const mean = (sum(answers.map((answer) => answer.weight * answer.score)) + priorMean * priorWeight) / total;
  return { weight, mean, noise: 1 / (total + 1), priorShare: priorWeight / total };
}

/** On this scale a share of n answers has a variance of 1/4n wherever it lies, so ranges narrow near 0 and 1. */
const toAngle = (share: number): number => Math.asin(Math.sqrt(share));
const fromAngle = (angle: number): number => Math.sin(clamp(angle, 0, Math.PI / 2)) ** 2;

/** A logistic fit, within 0.0002 of the normal distribution. */
const normalCdf = (z: number): number => 1 / (1 + Math.exp(-1.5976 * z - 0.070566 * z ** 3));
