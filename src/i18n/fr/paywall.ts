import type { paywall as english } from '../en/paywall';
import type { Translation } from '../translation';

export const paywall: Translation<typeof english> = {
  titles: {
    case: 'Voyez tous les patients',
    sheet: 'Lisez toutes les fiches',
    vignettes: 'Aiguisez vos réflexes',
    questions: 'Révisez sans impasse',
  },
  introduction: 'Toute la bibliothèque s’ouvre aussitôt.',
  itemIntroduction: '« {{title}} » et le reste de la bibliothèque s’ouvrent aussitôt.',
  benefits: {
    cases: {
      title: 'Tous les cas cliniques',
      countedTitle: 'Les {{total}} cas cliniques',
      detail: 'Chaque évolution et son débriefing',
    },
    vignettes: {
      title: 'Toutes les vignettes',
      countedTitle: 'Les {{total}} vignettes',
      detail: 'Les diagnostics à ne pas manquer',
    },
    sheets: {
      title: 'Toutes les fiches',
      countedTitle: 'Les {{total}} fiches',
      detail: 'La conduite à tenir, même hors ligne',
    },
    questions: {
      title: 'Tous les QCM',
      countedTitle: 'Les {{total}} QCM',
      detail: 'Avec leur correction commentée',
    },
  },
  plans: {
    yearly: {
      title: 'Annuel',
      detail: 'Facturé chaque année',
      action: 'S’abonner pour {{price}}/an',
    },
    monthly: {
      title: 'Mensuel',
      detail: 'Facturé chaque mois',
      action: 'S’abonner pour {{price}}/mois',
    },
  },
  saving: '−{{percent}}',
  renewal: {
    apple: 'Renouvellement automatique jusqu’à résiliation dans l’App Store.',
    google: 'Renouvellement automatique jusqu’à résiliation dans Google Play.',
  },
  restore: 'Restaurer',
  restoreRefused: 'Restaurer mon achat',
  leave: 'Réviser en attendant',
  terms: 'Conditions',
  privacy: 'Confidentialité',
  loading: 'Chargement des tarifs…',
  unavailable: {
    title: 'Tarifs indisponibles',
    apple: 'Vérifiez votre connexion à l’App Store, puis réessayez.',
    google: 'Vérifiez votre connexion à Google Play, puis réessayez.',
    offline: 'Ils s’afficheront dès le retour du réseau.',
  },
  outcomes: {
    pending: 'Votre achat est en attente d’approbation. Premium s’activera dès sa validation.',
    unconfirmed:
      'Votre paiement a abouti. Premium s’activera dès que nous l’aurons confirmé, sans nouveau débit.',
    cancelled: 'Achat annulé. Rien n’a été débité.',
    refused: 'Nous n’avons pas pu confirmer cet achat. Restaurez-le ou écrivez à {{email}}.',
    purchaseFailed: 'L’achat n’a pas abouti. Veuillez réessayer.',
    nothingToRestore: 'Aucun abonnement actif à restaurer.',
    restoreFailed: 'Nous n’avons pas pu restaurer vos achats. Veuillez réessayer.',
    offline: 'Vous êtes hors ligne.',
  },
  active: {
    purchased: 'Bienvenue dans Premium',
    restored: 'Premium est restauré',
    existing: 'Premium est actif',
  },
  statuses: { active: 'Actif', ended: 'Terminé', none: 'Inactif' },
  summary: '{{plan}} · jusqu’au {{date}}',
  manage: 'Gérer mon abonnement',
  manageDetail: {
    apple: 'Modifier ou résilier dans l’App Store',
    google: 'Résilier dans Google Play',
  },
  termsTitle: 'Conditions d’utilisation',
  privacyTitle: 'Politique de confidentialité',
};
