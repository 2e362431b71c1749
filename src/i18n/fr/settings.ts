import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Réglages',
  confirmEmailHint: 'Pour toujours retrouver votre compte',
  name: 'Nom',
  nameTitle: 'Comment vous appeler ?',
  notSet: 'Non renseigné',
  save: 'Enregistrer',
  level: 'Niveau',
  addPassword: 'Ajouter un mot de passe',
  preferences: 'Préférences',
  language: 'Langue',
  appearance: 'Apparence',
  appearances: { dark: 'Sombre', light: 'Claire', system: 'Système' },
  diagnostics: 'Envoyer les rapports de plantage',
  diagnosticsHint: 'Jamais liés à votre compte',
  offline: 'Hors ligne',
  sync: {
    now: 'Synchroniser',
    running: 'Synchronisation…',
    done: 'Tout est synchronisé',
    incomplete: 'Synchronisation incomplète',
    rejected_one:
      '{{count}} modification n’a pas pu être enregistrée dans votre compte. Elle reste sur cet appareil.',
    rejected_other:
      '{{count}} modifications n’ont pas pu être enregistrées dans votre compte. Elles restent sur cet appareil.',
    storageFailure:
      'Cet appareil n’a pas pu enregistrer vos dernières modifications. Libérez de l’espace et gardez l’application ouverte jusqu’à leur synchronisation.',
  },
  download: {
    label: 'Tout télécharger pour un usage hors ligne',
    idle: 'Cas, images, vignettes, fiches et QCM',
    running: 'Téléchargement, {{completedCount}} sur {{totalCount}}',
    done: 'Disponible hors ligne',
    offline: 'Vous êtes hors ligne. Touchez pour reprendre une fois le réseau revenu.',
    error: 'Le téléchargement s’est interrompu. Touchez pour réessayer.',
  },
  about: {
    title: 'À propos',
    training: 'Pour l’entraînement uniquement',
    trainingDetail:
      'Les patients d’Ausculta sont fictifs. Ne l’utilisez jamais pour décider d’une prise en charge réelle.',
    content: 'Contenu rédigé par un modèle d’IA',
    contentDetail: 'Un contenu sans date de relecture n’a pas été vérifié par un clinicien.',
  },
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Votre progression reste dans votre compte. Elle quitte cet appareil jusqu’à votre prochaine connexion.',
    unsynced_one:
      '{{count}} modification n’est pas encore synchronisée. Elle reste sur cet appareil jusqu’à votre prochaine connexion.',
    unsynced_other:
      '{{count}} modifications ne sont pas encore synchronisées. Elles restent sur cet appareil jusqu’à votre prochaine connexion.',
    confirm: 'Déconnecter cet appareil',
  },
  deletion: {
    label: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message:
      'Vos tentatives, notes et favoris seront définitivement effacés. Cela ne résilie pas un abonnement en cours.',
    confirm: 'Supprimer mon compte',
    cancel: 'Garder mon compte',
  },
};
