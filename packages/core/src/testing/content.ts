import { type CatalogEntry, PACK_FORMAT_VERSION, type Pack } from '../pack/pack.ts';
import type { Track } from '../pack/track.ts';
import { type Question, type QuestionKind, type QuestionOf, payloadShapes } from '../questions/question.ts';
import type { Text } from '../text.ts';

export const ALL_KINDS = Object.keys(payloadShapes) as QuestionKind[];

/** "Stem" in English, "Stem (fr)" in French. */
export const aText = (en: string): Text => ({ en, fr: `${en} (fr)` });

/** The track "net", with the domains "net-1" to "net-5", each with two objectives such as "N10-009/1.1". */
export function aTrack({
  weights = [23, 20, 19, 14, 24],
  ...own
}: Partial<Track> & { weights?: number[] } = {}): Track {
  const { id = 'net', examCode = 'N10-009' } = own;
  return {
    id,
    examCode,
    title: aText(`Track ${id}`),
    provider: 'CompTIA',
    version: 1,
    domains: weights.map((weightPercent, place) => ({
      id: `${id}-${place + 1}`,
      trackId: id,
      name: aText(`Domain ${place + 1}`),
      weightPercent,
      objectives: [1, 2].map((n) => ({
        id: `${examCode}/${place + 1}.${n}`,
        name: aText(`Objective ${place + 1}.${n}`),
      })),
    })),
    mockConfig: { durationMin: 90, questionCount: 90, passPercent: 80 },
    mockKinds: ALL_KINDS,
    openingPbqs: 5,
    drills: [],
    packUrl: `/packs/${id}.json`,
    sizeBytes: 1000,
    ...own,
  };
}

const explained = (noun: string, ids: string) =>
  [...ids].map((id) => ({ id, text: aText(`${noun} ${id}`), why: aText(`Why ${id}`) }));
const targets = (ids: string) => [...ids].map((id) => ({ id, text: aText(`Target ${id}`) }));

const payloads: { [Kind in QuestionKind]: () => QuestionOf<Kind>['payload'] } = {
  single: () => ({ options: explained('Option', 'abcd'), correct: ['a'] }),
  multi: () => ({ options: explained('Option', 'abcde'), correct: ['a', 'b'] }),
  match: () => ({ items: explained('Item', 'abcd'), targets: targets('xyz'), correct: { a: 'x', b: 'y', c: 'z' } }),
  categorize: () => ({
    items: explained('Item', 'abcd'),
    targets: targets('xy'),
    correct: { a: 'x', b: 'x', c: 'y', d: 'y' },
  }),
  order: () => ({ steps: explained('Step', 'abcdef'), correct: [...'abcde'] }),
  fillin: () => ({
    blanks: [
      {
        id: 'a',
        label: aText('Blank a'),
        accepted: { en: ['access list'], fr: ["liste d'accès"] },
        why: aText('Why a'),
      },
    ],
  }),
  hotspot: () => ({
    regions: explained('Region', 'abcd').map(({ id, text, why }, place) => ({
      id,
      label: text,
      why,
      x: 10 + place * 85,
      y: 20,
      width: 80,
      height: 80,
    })),
    correct: ['a', 'b'],
  }),
};

const PICTURE = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 360 120"><path d="M10 60h340" stroke="#222"/></svg>',
)}`;

/** Its parts have the ids a, b, c…, and its key starts at a. `keyAnswer` gives the right answer. */
export function aQuestion<Kind extends QuestionKind>(
  kind: Kind,
  own: Partial<QuestionOf<Kind>> = {},
): QuestionOf<Kind> {
  const id = own.id ?? `q-${kind}`;
  const question: QuestionOf<Kind> = {
    id,
    kind,
    trackId: 'net',
    domainId: 'net-1',
    objectiveId: 'N10-009/1.1',
    difficulty: 2,
    stem: aText(`Stem ${id}`),
    explanation: aText(`Explanation ${id}`),
    hook: aText(`Hook ${id}`),
    isPreview: false,
    reserved: false,
    imageUrl: kind === 'hotspot' ? PICTURE : null,
    payload: payloads[kind](),
  };
  return { ...question, ...own };
}

type PerDomain = number | number[];

export interface PackRecipe {
  track?: Track;
  /** Single-choice questions, "net-1-q0" and on. The first is the domain's preview. */
  choices?: PerDomain;
  /** "net-1-p0" and on, going round the five forms. */
  pbqs?: PerDomain;
  /** Reserved single-choice questions, "net-1-r0" and on. */
  reserved?: PerDomain;
}

export function aPack({ track = aTrack(), choices = 4, pbqs = 0, reserved = 0 }: PackRecipe = {}): Pack {
  const questions = track.domains.flatMap((domain, place) => {
    const series = (letter: string, counts: PerDomain) =>
      Array.from({ length: typeof counts === 'number' ? counts : (counts[place] ?? 0) }, (_, n) =>
        aQuestion((letter === 'p' && ALL_KINDS[2 + ((n + place) % 5)]) || 'single', {
          id: `${domain.id}-${letter}${n}`,
          trackId: track.id,
          domainId: domain.id,
          objectiveId: domain.objectives[n % domain.objectives.length]?.id ?? '',
          isPreview: letter === 'q' && n === 0,
          reserved: letter === 'r',
        }),
      );
    return [...series('q', choices), ...series('p', pbqs), ...series('r', reserved)] as Question[];
  });
  return { formatVersion: PACK_FORMAT_VERSION, track, questions, simTasks: [], glossary: [] };
}

export function aCatalogEntry({ track, questions, simTasks }: Pack = aPack()): CatalogEntry {
  const sizeOf = (id: string) => questions.filter(({ domainId, reserved }) => domainId === id && !reserved).length;
  return {
    trackId: track.id,
    version: track.version,
    packUrl: track.packUrl,
    sizeBytes: track.sizeBytes,
    track,
    questionCount: questions.length,
    labCount: simTasks.length,
    domainSizes: Object.fromEntries(track.domains.map(({ id }) => [id, sizeOf(id)])),
    previews: questions.filter(({ isPreview }) => isPreview),
  };
}
