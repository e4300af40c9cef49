import { type ItemResult, idsOf, itemResult } from './kind.ts';

/** The ids of the options or regions picked. */
export type PickAnswer = string[];

export const readPicks = (parts: readonly { id: string }[], stored: unknown): PickAnswer =>
  Array.isArray(stored) ? idsOf(parts).filter((id) => stored.includes(id)) : [];

export const pickResults = (parts: readonly { id: string }[], key: PickAnswer, answer: PickAnswer): ItemResult[] =>
  idsOf(parts).map((id) => itemResult(id, answer.includes(id) ? id : null, key.includes(id) ? id : null));
