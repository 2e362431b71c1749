import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  greetings: { morning: 'Bonjour', afternoon: 'Bonjour', evening: 'Bonsoir' },
  inProgress: { label: 'Cas en cours', fallbackTitle: 'Votre patient vous attend' },
  first: { label: 'Votre premier patient', action: 'Lancer mon premier cas' },
  next: { label: 'Votre prochain patient', action: 'Commencer ce cas' },
  library: {
    label: 'Cas cliniques',
    action: 'Parcourir les cas',
    noCases: { title: 'Recevez un patient', message: 'Interrogez, examinez, puis décidez.' },
    allDone: {
      title: 'La salle d’attente est vide',
      message: 'Refaites un cas pour améliorer votre score.',
    },
  },
  flashToday: 'Flash du jour',
  toReview: 'À revoir',
  nothingDue: {
    title: 'Rien à revoir aujourd’hui',
    message:
      'Les vignettes et les questions manquées reviennent ici les jours suivants, puis s’espacent à mesure que vous les réussissez.',
    action: 'S’entraîner avec Flash',
  },
  weakSpecialty: {
    titles: {
      cardiology: 'Travaillez la cardiologie',
      respiratory: 'Travaillez la pneumologie',
      digestive: 'Travaillez le digestif',
      neurology: 'Travaillez la neurologie',
      infectious_diseases: 'Travaillez l’infectiologie',
      renal_endocrine: 'Travaillez la néphro-endocrinologie',
      obstetrics_gynaecology: 'Travaillez la gynéco-obstétrique',
      paediatrics: 'Travaillez la pédiatrie',
    },
    accuracy: 'Point faible : {{percent}} sur {{answerCount}} réponses',
  },
  train: 'S’entraîner',
  tiles: {
    casesDone_one: '{{count}} terminé sur {{total}}',
    casesDone_other: '{{count}} terminés sur {{total}}',
    casesHint: 'Étape par étape',
    bookmarked_one: '{{count}} favori',
    bookmarked_other: '{{count}} favoris',
    sheetsHint: 'L’essentiel',
    quizHint: 'Pour l’examen',
  },
};
