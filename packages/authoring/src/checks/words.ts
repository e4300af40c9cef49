import type { Language, Text } from '@certprep/core';

export const LANGUAGES: Language[] = ['en', 'fr'];
export const inLanguage = (text: Text, language: Language) => text[language] ?? text.en;
export const wordsOf = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
