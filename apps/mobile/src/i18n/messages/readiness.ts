import { defineMessages } from '../define-messages';

export const readiness = defineMessages(
  {
    title: 'Readiness',
    notEnoughData: 'Not enough data',
    ready: 'Ready',
    rule: '“Ready” takes {{overall}} overall, with no domain under {{domain}}.',
    byDomain: 'By domain',
    tapToStudy: 'Tap a domain to study it.',
    needs_one: 'Not enough data: {{count}} more answer needed',
    needs_other: 'Not enough data: {{count}} more answers needed',
    history: 'Mock exam scores',
    noMocks: 'Sit a mock exam to start your history.',
    caveat: 'Readiness measures how well you know these questions. It does not promise a pass.',
  },
  {
    title: 'Préparation',
    notEnoughData: 'Données insuffisantes',
    ready: 'Prêt',
    rule: '« Prêt » demande {{overall}} au total, sans domaine sous {{domain}}.',
    byDomain: 'Par domaine',
    tapToStudy: 'Touchez un domaine pour l’étudier.',
    needs_one: 'Données insuffisantes : encore {{count}} réponse',
    needs_other: 'Données insuffisantes : encore {{count}} réponses',
    history: 'Scores aux examens blancs',
    noMocks: 'Passez un examen blanc pour commencer votre historique.',
    caveat: 'La préparation mesure votre maîtrise de ces questions. Elle ne garantit pas la réussite.',
  },
);
