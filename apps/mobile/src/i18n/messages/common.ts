import { defineMessages } from '../define-messages';

export const common = defineMessages(
  {
    appName: 'Cert Prep',
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Try again',
    crashed: 'This screen could not open',
    crashedHelp:
      'Nothing was erased. If it happens again, check that the device has free space and that this app may store data.',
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
    crashed: 'Cet écran n’a pas pu s’ouvrir',
    crashedHelp:
      'Rien n’a été effacé. Si cela se reproduit, vérifiez que l’appareil a de l’espace libre et que l’application peut y stocker des données.',
    loading: 'Chargement',
    inEnglish: 'en anglais',
    questions_one: '{{count}} question',
    questions_other: '{{count}} questions',
  },
);
