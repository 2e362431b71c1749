import type { caseLibrary as english } from '../en/caseLibrary';
import type { Translation } from '../translation';

export const caseLibrary: Translation<typeof english> = {
  waiting_one: '{{count}} patient vous attend',
  waiting_other: '{{count}} patients vous attendent',
  allSeen: 'Vous avez vu tous les patients',
  filters: { specialty: 'Spécialité', difficulty: 'Difficulté', status: 'Statut' },
  anyValue: {
    specialty: 'Toutes les spécialités',
    difficulty: 'Toutes les difficultés',
    status: 'Tous les statuts',
  },
  difficulties: { easy: 'Facile', medium: 'Moyen', hard: 'Difficile' },
  statuses: { new: 'Nouveau', inProgress: 'En cours', done: 'Terminé' },
  score: 'Terminé, {{score}} sur 100',
  noMatch: {
    title: 'Aucun cas ne correspond',
    message: 'Essayez une autre spécialité, une autre difficulté ou un autre statut.',
    action: 'Voir tous les cas',
  },
  empty: {
    title: 'Pas encore de cas',
    message: 'Les nouveaux patients apparaissent ici dès leur publication.',
  },
  finished: {
    message: 'Votre dernier score : {{score}} sur 100.',
    debrief: 'Voir le débriefing',
    replay: 'Refaire le cas',
  },
};
