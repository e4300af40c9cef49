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
  /** Standard deviation, in log-odds, for what practice cannot show: another author's questions, and the day. */
  examGap: number;
}

/** docs/forecast.md says how these were chosen. */
export const FORECAST_MODEL: ForecastModel = {
  halfLifeAnswers: 150,
  halfLifeDays: 60,
  shrinkage: 20,
  trendDoubt: 40,
  examGap: 0.3,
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
const LEAST_CHANCE = 0.01;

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
  const trend = trendOf(weighted, overall.mean, model.trendDoubt);
  const variance =
    sum(domains.map((domain) => domain.share ** 2 * domain.variance)) +
    borrowed ** 2 * overall.variance +
    trend.variance;
  // In log-odds the range stays within 0 and 1, and narrows near the top as real scores do.
  const slope = average * (1 - average);
  const atPresent = (share: number) => fromLogOdds(logOdds(share) + trend.gain / slope);
  const score = atPresent(average);
  const luck = 1 / (score * (1 - score) * questionCount);
  const spread = Math.sqrt(variance / slope ** 2 + luck + model.examGap ** 2);
  const passMark = (Math.ceil((passPercent * questionCount) / 100) - 0.5) / questionCount;
  const chance = normalCdf((logOdds(score) - logOdds(clamp(passMark, 0.001, 0.999))) / spread);

  return {
    score,
    low: fromLogOdds(logOdds(score) - Z_80_PERCENT * spread),
    high: fromLogOdds(logOdds(score) + Z_80_PERCENT * spread),
    chance: clamp(chance, LEAST_CHANCE, 1 - LEAST_CHANCE),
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
function trendOf(answers: Weighted[], meanScore: number, doubt: number) {
  const total = (valueOf: (answer: Weighted) => number) => sum(answers.map((one) => one.weight * valueOf(one)));
  const meanAge = total(({ age }) => age) / (total(() => 1) || 1);
  const evidence = total(({ age }) => (age - meanAge) ** 2) + doubt;
  const gainPerAge = total(({ age, score }) => (meanAge - age) * score) / evidence;
  return { gain: gainPerAge * meanAge, variance: (meanAge ** 2 * meanScore * (1 - meanScore)) / evidence };
}

function posterior(answers: Weighted[], priorMean: number, priorWeight: number) {
  const weight = sum(answers.map((answer) => answer.weight));
  const total = weight + priorWeight;
  const mean = (sum(answers.map((answer) => answer.weight * answer.score)) + priorMean * priorWeight) / total;
  return { weight, mean, variance: (mean * (1 - mean)) / (total + 1), priorShare: priorWeight / total };
}

const logOdds = (share: number): number => Math.log(share / (1 - share));
const fromLogOdds = (value: number): number => 1 / (1 + Math.exp(-value));

/** A logistic fit, within 0.0002 of the normal distribution. */
const normalCdf = (z: number): number => fromLogOdds(1.5976 * z + 0.070566 * z ** 3);
