import type { progress as english } from '../en/progress';
import type { Translation } from '../translation';

export const progress: Translation<typeof english> = {
  title: 'Progression',
  pending: {
    title: 'Progression en attente',
    message: 'Votre progression s’affichera sur cet appareil après la prochaine synchronisation.',
  },
  counts: { cases: 'Cas', flash: 'Flash', sheets: 'Favoris', quiz: 'QCM' },
  scores: {
    title: 'Scores des cas',
    average: 'Moyenne',
    singleScore: 'Terminez un deuxième cas pour voir votre courbe.',
    spoken: 'Derniers scores, du plus ancien au plus récent : {{scores}}',
  },
  weakestStep: {
    title: 'Étape à travailler : {{step}}',
    share: '{{percent}} des points en moyenne',
  },
  accuracy: { title: 'Réussite aux QCM', overall: 'Total' },
  calibration: {
    title: 'Confiance et justesse',
    pending_one:
      'Indiquez votre degré de certitude dans {{count}} nouveau cas pour comparer les deux.',
    pending_other:
      'Indiquez votre degré de certitude dans {{count}} nouveaux cas pour comparer les deux.',
    overconfident: 'Vous avez raison moins souvent que vous ne le pensez.',
    underconfident: 'Vous avez raison plus souvent que vous ne le pensez.',
    calibrated: 'Votre confiance reflète vos résultats.',
    method: 'Diagnostics retenus exacts, à la première tentative de chaque cas.',
  },
  history: {
    title: 'Historique',
    untitledCase: 'Cas clinique',
    flashSession: 'Série Flash',
    mixedQuiz: 'QCM transversal',
    statuses: { in_progress: 'En cours', abandoned: 'Abandonné' },
    rejected: 'Sur cet appareil',
    deleteEntry: 'Supprimer {{title}}, {{time}}',
  },
  deletion: {
    title: 'Supprimer de l’historique ?',
    message:
      'Cette entrée sera effacée de tous vos appareils et ne comptera plus dans vos statistiques ni vos révisions.',
  },
  empty: {
    title: 'Pas encore d’historique',
    message: 'Faites un cas, une série Flash ou un QCM : vos résultats apparaîtront ici.',
  },
};
