import { defineMessages } from '../define-messages';

export const common = defineMessages(
  {
    appName: 'Cert Prep',
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Try again',
    loading: 'Loading',
    inEnglish: 'in English',
    questions_one: '{{count}} question',
    questions_other: '{{count}} questions',
  },
  {
    appName: 'Cert Prep',
    back: 'Retour',
    close: 'Fermer',
    cancel: 'Annuler',
    retry: 'Réessayer',
    loading: 'Chargement',
    inEnglish: 'en anglais',
    questions_one: '{{count}} question',
    questions_other: '{{count}} questions',
  },
);
