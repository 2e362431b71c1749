import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english> = {
  fields: {
    email: 'E-mail',
    password: 'Mot de passe',
    newPassword: 'Nouveau mot de passe',
    passwordHint: 'Au moins 8 caractères.',
    displayName: 'Nom (facultatif)',
    level: 'Votre niveau',
    code: 'Code reçu par e-mail',
  },
  notices: {
    sessionExpired: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
    accountDeleted: 'Votre compte a été supprimé.',
  },
  signIn: {
    tagline: 'Voyez le patient. Décidez.\nComprenez pourquoi.',
    method: 'Mode de connexion',
    linkMethod: 'Lien par e-mail',
    linkHint: 'Vous recevrez un lien et un code. Aucun mot de passe à retenir.',
    submit: 'Se connecter',
    sendLink: 'Recevoir un lien',
    forgotPassword: 'Mot de passe oublié ?',
    newHere: 'Première visite ?',
  },
  signUp: {
    title: 'Créer un compte',
    message: 'Vos cas, vos notes et votre progression vous suivent sur tous vos appareils.',
    submit: 'Créer mon compte',
  },
  forgotPassword: {
    title: 'Mot de passe oublié',
    message: 'Vous recevrez par e-mail un code pour en choisir un nouveau.',
  },
  code: {
    send: 'Recevoir un code',
    sent: 'Ouvrez le lien envoyé à {{email}} ou saisissez son code ici. Il est valable 15 minutes.',
    resend: 'Renvoyer un code',
    resent: 'Un nouveau code est en route. Pensez à vérifier vos indésirables.',
  },
  verify: {
    signInTitle: 'Consultez votre messagerie',
    confirmTitle: 'Confirmer votre adresse',
    confirm: 'Confirmer l’adresse',
    confirmedTitle: 'Adresse confirmée',
    confirmedMessage: 'Vous pourrez toujours retrouver votre compte avec {{email}}.',
  },
  reset: {
    title: 'Changer de mot de passe',
    explanation:
      'Un code sera envoyé à {{email}}. Un nouveau mot de passe déconnecte vos autres appareils.',
    message: 'Si un compte existe pour {{email}}, un code valable 15 minutes y a été envoyé.',
    signedInMessage: 'Un code valable 15 minutes a été envoyé à {{email}}.',
    submit: 'Enregistrer',
    savedTitle: 'Mot de passe enregistré',
    savedMessage: 'Vos autres appareils ont été déconnectés.',
  },
  passwordRemoved: {
    title: 'Ancien mot de passe supprimé',
    message:
      'Il avait été défini avant la confirmation de cette adresse : nous l’avons supprimé pour protéger votre compte. Choisissez-en un autre avec un code reçu par e-mail, maintenant ou plus tard dans les réglages.',
    later: 'Plus tard',
  },
  link: {
    incompleteTitle: 'Ce lien est incomplet',
    incompleteMessage: 'Rouvrez-le depuis l’e-mail ou demandez-en un autre.',
    otherAccountTitle: 'Ce lien concerne un autre compte',
    otherAccountMessage:
      'Le compte ouvert est {{email}}. Déconnectez-vous dans les réglages, puis rouvrez le lien.',
  },
};
