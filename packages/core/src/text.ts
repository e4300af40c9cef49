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
