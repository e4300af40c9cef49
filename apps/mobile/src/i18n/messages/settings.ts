import { defineMessages } from '../define-messages';

export const settings = defineMessages(
  {
    title: 'Settings',
    language: 'Language',
    theme: 'Appearance',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
    downloads: 'Downloads',
    noDownloads: 'Tracks that you unlock appear here.',
    remove: 'Remove the download of {{track}}',
    keepsProgress: 'Removing a download keeps your progress.',
    server: 'Server address',
    about: 'Disclaimer',
    disclaimer:
      'Cert Prep is an independent study aid. It is not affiliated with or endorsed by any certifying body, and it guarantees no exam result. Its questions are written by AI models and may hold mistakes.',
    welcome: {
      title: 'Your line to exam day',
      learn: 'Learn why each option is right or wrong',
      remember: 'Keep it with memory hooks and spaced review',
      sit: 'Sit timed mock exams, even offline',
      accept: 'Accept and continue',
      acceptAndSignIn: 'Accept and sign in',
    },
  },
  {
    title: 'Réglages',
    language: 'Langue',
    theme: 'Apparence',
    system: 'Automatique',
    light: 'Claire',
    dark: 'Sombre',
    downloads: 'Téléchargements',
    noDownloads: 'Les parcours que vous débloquez apparaissent ici.',
    remove: 'Supprimer le téléchargement de {{track}}',
    keepsProgress: 'Supprimer un téléchargement conserve votre progression.',
    server: 'Adresse du serveur',
    about: 'Avertissement',
    disclaimer:
      'Cert Prep est un outil d’étude indépendant. Il n’est ni affilié à un organisme de certification ni approuvé par l’un d’eux, et ne garantit aucun résultat. Ses questions sont rédigées par des modèles d’IA et peuvent contenir des erreurs.',
    welcome: {
      title: 'En ligne droite vers l’examen',
      learn: 'Comprenez pourquoi chaque option est juste ou fausse',
      remember: 'Retenez grâce aux aide-mémoire et à la révision espacée',
      sit: 'Passez des examens blancs, même hors ligne',
      accept: 'Accepter et continuer',
      acceptAndSignIn: 'Accepter et me connecter',
    },
  },
);
