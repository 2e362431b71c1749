import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'Ausculta',
  all: 'Tout',
  premium: 'Premium',
  locked: 'Verrouillé, réservé à Premium',
  loading: 'Chargement',
  mustNotMiss: 'À ne pas manquer',
  trainingOnly: 'Entraînement uniquement. Pas pour de vrais patients.',
  revisionSheet: 'Fiche de révision',
  sheetLink: 'Fiche : {{title}}',
  actions: {
    back: 'Retour',
    cancel: 'Annuler',
    clearSearch: 'Effacer la recherche',
    close: 'Fermer',
    continue: 'Continuer',
    delete: 'Supprimer',
    dismiss: 'Masquer',
    done: 'Terminé',
    hidePassword: 'Masquer le mot de passe',
    refresh: 'Actualiser',
    retry: 'Réessayer',
    showPassword: 'Afficher le mot de passe',
    unlock: 'Découvrir Premium',
  },
  tabs: { home: 'Accueil', cases: 'Cas', flash: 'Flash', sheets: 'Fiches', quiz: 'QCM' },
  specialties: {
    cardiology: 'Cardiologie',
    respiratory: 'Pneumologie',
    digestive: 'Digestif',
    neurology: 'Neurologie',
    infectious_diseases: 'Infectiologie',
    renal_endocrine: 'Néphro-endocrinologie',
    obstetrics_gynaecology: 'Gynéco-obstétrique',
    paediatrics: 'Pédiatrie',
  },
  levels: {
    student: 'Étudiant',
    extern: 'Externe',
    intern: 'Interne',
    doctor: 'Médecin',
    other: 'Autre',
  },
  dates: { today: 'Aujourd’hui, {{time}}', yesterday: 'Hier, {{time}}' },
  offline: {
    title: 'Vous êtes hors ligne.',
    pending_one: '{{count}} modification sera synchronisée plus tard.',
    pending_other: '{{count}} modifications seront synchronisées plus tard.',
  },
  states: {
    offline: {
      title: 'Pas encore sur cet appareil',
      message:
        'Une connexion suffit pour l’obtenir. Dans les réglages, vous pouvez tout télécharger à l’avance.',
    },
    error: {
      title: 'Le chargement a échoué',
      message: 'Un problème est survenu de notre côté. Votre travail est conservé.',
    },
    locked: {
      title: 'Réservé à Premium',
      message: 'Premium donne accès à tous les cas, vignettes, fiches et QCM.',
    },
  },
  provenance: {
    source: 'Source : {{citation}}',
    reviewed: 'Relu le {{date}}',
    awaitingReview: 'Rédigé par un modèle d’IA, en attente de relecture par un clinicien',
    report: 'Signaler une erreur',
    mailSubject: 'Erreur dans « {{title}} »',
    mailBody: 'Référence : {{id}}\n\nCe qui est inexact :\n',
    mailUnavailable: 'Aucune messagerie ne s’est ouverte. Écrivez à {{email}} en citant {{id}}.',
  },
};
