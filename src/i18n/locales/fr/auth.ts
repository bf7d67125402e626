import type {Translation} from '../en';

export const auth: Translation['auth'] = {
  tagline: 'Toute la flotte en service.',
  signIn: 'Se connecter',
  email: 'E-mail professionnel',
  emailPlaceholder: 'nom@operateur.example',
  password: 'Mot de passe',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  forgotPassword: 'Mot de passe oublié\u00A0?',
  footnote: 'Réservé au personnel. Votre opérateur crée votre compte.',
  emailRequired: 'Saisissez votre e-mail professionnel.',
  emailInvalid: 'Saisissez une adresse complète, comme nom@operateur.example.',
  passwordRequired: 'Saisissez votre mot de passe.',
  failure: {
    invalidCredentials:
      'E-mail ou mot de passe incorrect. Compte opérateur requis.',
    notOperator: 'Compte opérateur requis.',
    disabled: 'Ce compte est désactivé. Contactez votre superviseur.',
    rateLimited: 'Trop de tentatives. Réessayez dans quelques minutes.',
    unavailable: 'Serveur injoignable. Vérifiez votre connexion et réessayez.',
  },
  signedOut: {
    disabled: 'Vous avez été déconnecté, car votre compte a été désactivé.',
    expired:
      'Votre session a pris fin, car votre compte ou mot de passe a changé. Reconnectez-vous.',
    notOperator:
      'Vous avez été déconnecté, car votre accès opérateur a été retiré.',
  },
  reset: {
    title: 'Nouveau mot de passe',
    subtitle: 'Vous recevrez un lien pour en choisir un.',
    submit: 'Envoyer le lien',
    sent: 'Si {{email}} a un compte, le lien est en route.',
  },
  branch: {
    title: 'Choisissez votre agence',
    subtitle: 'Où travaillez-vous aujourd’hui\u00A0? Vous pourrez changer.',
    loadingTitle: 'Bienvenue',
    loadingSubtitle: 'Chargement de vos agences et dépôts.',
    default: 'Par défaut',
    depotCount_one: '{{count, number}} dépôt',
    depotCount_other: '{{count, number}} dépôts',
    continue: 'Continuer',
    noDepots:
      'Cette agence n’a pas encore de dépôt. Demandez à votre opérateur d’en créer un.',
    noBranchesTitle: 'Aucune agence',
    noBranchesMessage:
      'Demandez à votre opérateur de vous ajouter à une agence.',
    checkAgain: 'Vérifier à nouveau',
    offlineTitle: 'En attente de réseau',
    offlineMessage: 'Vos agences se chargeront dès que le serveur répondra.',
  },
};
