import type { Language } from '@certprep/core';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { namespaces } from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}

const messagesIn = (language: Language) =>
  Object.fromEntries(Object.entries(namespaces).map(([name, messages]) => [name, messages[language]]));

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: { en: messagesIn('en'), fr: messagesIn('fr') },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Messages are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

export { useTranslation };

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'fr' ? 'fr' : 'en';
}
