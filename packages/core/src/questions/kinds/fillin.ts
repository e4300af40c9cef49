import { type Infer, idShape, listOf } from '../../shape.ts';
import { foldText, textShape } from '../../text.ts';
import { type KindRules, itemResult, readTexts, repeatedIdFaults, shareOfKey } from './kind.ts';

export const fillinPayloadShape = {
  blanks: listOf({ id: idShape, label: textShape, accepted: { en: 'string[]', 'fr?': 'string[]' }, why: textShape }),
} as const;
export type FillinPayload = Infer<typeof fillinPayloadShape>;
type Blank = FillinPayload['blanks'][number];

/** The typed text by blank id. */
export type FillinAnswer = Record<string, string>;

const acceptedForms = ({ accepted }: Blank): string[] => [...accepted.en, ...(accepted.fr ?? [])].map(foldText);
const modelAnswer = ({ accepted }: Blank): string => accepted.en[0] ?? '';

export const fillin: KindRules<FillinPayload, FillinAnswer> = {
  read: ({ blanks }, stored) => Object.fromEntries(readTexts(blanks, stored)),
  key: ({ blanks }) => Object.fromEntries(blanks.map((blank) => [blank.id, modelAnswer(blank)])),
  results({ blanks }, answer) {
    const typed = new Map(Object.entries(answer));
    return blanks.map((blank) => {
      const given = typed.get(blank.id)?.trim() || null;
      const result = itemResult(blank.id, given, modelAnswer(blank));
      return given !== null && acceptedForms(blank).includes(foldText(given)) ? { ...result, status: 'right' } : result;
    });
  },
  score: shareOfKey,
  faults: ({ blanks }) => [
    ...(blanks.length === 0 ? ['there must be at least one blank'] : []),
    ...repeatedIdFaults('blank', blanks),
    ...blanks
      .filter((blank) => blank.accepted.en.length === 0 || acceptedForms(blank).includes(''))
      .map(({ id }) => `the blank "${id}" needs an accepted answer in English, and none may be empty`),
  ],
};
