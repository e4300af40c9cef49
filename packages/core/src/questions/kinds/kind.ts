import { duplicatesIn } from '../../collections.ts';
import { idShape } from '../../shape.ts';
import { textShape } from '../../text.ts';

export const explainedShape = { id: idShape, text: textShape, why: textShape } as const;

/**
 * `right`: given, and as in the key. `wrong`: given, but not as in the key.
 * `missed`: in the key, and not given. `avoided`: a wrong option or a decoy, left alone.
 */
export type ItemStatus = 'right' | 'wrong' | 'missed' | 'avoided';

/** How one option, region, item, step or blank was answered. */
export interface ItemResult {
  id: string;
  status: ItemStatus;
  /** An item's target id, a step's place from 0, a blank's text, or a picked option's own id. */
  given: string | number | null;
  /** The same, in the key. */
  expected: string | number | null;
}

export interface KindRules<Payload, Answer> {
  /** Turns any stored value into an answer that fits the payload, dropping what does not. */
  read(payload: Payload, stored: unknown): Answer;
  key(payload: Payload): Answer;
  /** One result for each part of the payload, in the payload's order. */
  results(payload: Payload, answer: Answer): ItemResult[];
  score(results: ItemResult[]): number;
  /** What the shape cannot say: that ids are distinct, and that the key names real ones and can be reached. */
  faults(payload: Payload): string[];
}

export function itemResult(id: string, given: ItemResult['given'], expected: ItemResult['expected']): ItemResult {
  if (given === null) return { id, given, expected, status: expected === null ? 'avoided' : 'missed' };
  return { id, given, expected, status: given === expected ? 'right' : 'wrong' };
}

export const countOf = (results: ItemResult[], status: ItemStatus): number =>
  results.filter((result) => result.status === status).length;

export const shareOfKey = (results: ItemResult[]): number =>
  countOf(results, 'right') / Math.max(1, results.filter(({ expected }) => expected !== null).length);

export const idsOf = (parts: readonly { id: string }[]): string[] => parts.map(({ id }) => id);

/** The texts that a stored object holds under the parts' ids. */
export function readTexts(parts: readonly { id: string }[], stored: unknown): [id: string, text: string][] {
  const values = new Map<string, unknown>(typeof stored === 'object' && stored !== null ? Object.entries(stored) : []);
  return idsOf(parts).flatMap((id) => {
    const value = values.get(id);
    return typeof value === 'string' ? [[id, value]] : [];
  });
}

export const repeatedIdFaults = (noun: string, parts: readonly { id: string }[]): string[] =>
  duplicatesIn(idsOf(parts)).map((id) => `the ${noun} id "${id}" is used twice`);

export function keyFaults(noun: string, parts: readonly { id: string }[], key: readonly string[]): string[] {
  const ids = new Set(idsOf(parts));
  return [
    ...repeatedIdFaults(noun, parts),
    ...(key.length === 0 ? [`the key names no ${noun}`] : []),
    ...duplicatesIn(key).map((id) => `the key names the ${noun} "${id}" twice`),
    ...key.filter((id) => !ids.has(id)).map((id) => `the key names an unknown ${noun}, "${id}"`),
  ];
}
