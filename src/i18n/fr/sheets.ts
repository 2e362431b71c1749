import type { sheets as english } from '../en/sheets';
import type { Translation } from '../translation';

export const sheets: Translation<typeof english> = {
  search: 'Rechercher une fiche',
  bookmarked: 'Favoris',
  hasNote: 'Contient une note',
  addBookmark: 'Ajouter aux favoris',
  removeBookmark: 'Retirer des favoris',
  browse: 'Parcourir les fiches',
  states: {
    noBookmarks: {
      title: 'Pas encore de favoris',
      message:
        'Touchez le signet d’une fiche pour la retrouver ici, en stage ou la veille d’un examen.',
    },
    noMatch: {
      title: 'Aucune fiche trouvée',
      message: 'Essayez un mot plus court ou une autre spécialité.',
    },
    empty: {
      title: 'Pas encore de fiches',
      message: 'Les nouvelles fiches apparaissent ici dès leur publication.',
    },
    missing: {
      title: 'Cette fiche n’est plus disponible',
      message: 'Elle a été retirée de la bibliothèque.',
    },
  },
  sections: {
    pathophysiology: 'Physiopathologie',
    keyPoints: 'Points clés',
    redFlags: 'Signes d’alerte',
    courseOfAction: 'Conduite à tenir',
  },
  note: {
    title: 'Note personnelle',
    write: 'Écrire une note',
    placeholder: 'Un moyen mnémotechnique, un patient vu en stage, une question…',
    autosave: 'Enregistrement automatique',
    limitReached: 'Limite atteinte',
    length: '{{length}} / {{limit}}',
    delete: 'Supprimer la note',
    deleteTitle: 'Supprimer cette note ?',
    deleteMessage: 'Elle sera effacée sur tous vos appareils.',
  },
  conflict: {
    title: 'Une autre version de cette note',
    message: 'Cette note a été modifiée sur deux appareils : les deux textes sont conservés.',
    append: 'Ajouter à ma note',
    tooLong:
      'Ensemble, ils dépassent la limite. Raccourcissez votre note ou copiez le passage utile.',
    discard: 'Supprimer cette version',
    discardTitle: 'Supprimer l’autre version ?',
    discardMessage: 'Votre note reste inchangée.',
  },
};
