import type { errors as english } from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof english> = {
  unexpected: 'Un problème est survenu. Veuillez réessayer.',
  api: {
    offline: 'Vous êtes hors ligne.',
    validation_failed: 'Vérifiez votre saisie, puis réessayez.',
    invalid_credentials: 'L’e-mail et le mot de passe ne correspondent pas.',
    invalid_code: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
    not_authenticated: 'Votre session a pris fin. Veuillez vous reconnecter.',
    throttled: 'Trop de tentatives. Réessayez dans quelques minutes.',
    server_error: 'Notre serveur rencontre un problème. Réessayez dans un instant.',
  },
  fields: {
    required: 'Veuillez remplir ce champ.',
    invalid: 'Cette saisie semble incorrecte. Vérifiez-la.',
    max_length: 'Ce texte est trop long.',
    email_invalid: 'Saisissez une adresse e-mail valide.',
    email_taken: 'Un compte existe déjà pour cette adresse. Connectez-vous.',
    password_too_short: 'Utilisez au moins 8 caractères.',
    password_too_common: 'Ce mot de passe est trop facile à deviner.',
    password_entirely_numeric: 'N’utilisez pas uniquement des chiffres.',
  },
};
