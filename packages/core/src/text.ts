import type { Infer } from './shape.ts';

export const languageShape = "'en' | 'fr'";
export type Language = Infer<typeof languageShape>;

export const textShape = { en: 'string', 'fr?': 'string' } as const;
export type Text = Infer<typeof textShape>;

export interface LocalizedText {
  value: string;
  /** English stands in for missing French, and is shown with an "EN" tag. */
  isFallback: boolean;
}

export function localize(text: Text, language: Language): LocalizedText {
  if (language === 'fr' && text.fr?.trim()) return { value: text.fr, isFallback: false };
  return { value: text.en, isFallback: language === 'fr' && text.en !== '' };
}

/** For comparing typed text: blind to case, Unicode form, accents, curly quotes and repeated spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[\u2018-\u201b\u02bc]/g, "'")
    .replace(/[\u201c-\u201f]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}
