import { duplicatesIn, sum } from '../collections.ts';
import { examsOf } from '../exam/exams.ts';
import type { Pack } from './pack.ts';

/** What must hold across a pack for the rules to work on it. */
export function packFaults({ track, questions, simTasks }: Pack): string[] {
  const items = [...questions, ...simTasks];
  const domainIds = track.domains.map(({ id }) => id);
  const exams = examsOf(track);
  return [
    ...duplicatesIn(items.map(({ id }) => id)).map((id) => `the id "${id}" is used twice`),
    ...duplicatesIn(domainIds).map((id) => `the domain id "${id}" is used twice`),
    ...items
      .filter(({ trackId, domainId }) => trackId !== track.id || !domainIds.includes(domainId))
      .map(({ id }) => `"${id}" is in no domain of this track`),
    ...exams
      .filter(({ domains }) => domains.some(({ id }) => !domainIds.includes(id)))
      .map(({ examCode }) => `${examCode} names an unknown domain`),
    ...exams
      .filter(({ domains }) => sum(domains.map(({ weightPercent }) => weightPercent)) !== 100)
      .map(({ examCode }) => `the domain weights of ${examCode} do not add up to 100`),
  ];
}
