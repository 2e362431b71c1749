"""What learners read in code mails and on the page that those mails link to."""

SHARED_TEXTS = {
    "en": {
        "code_label": "Or type this code in the app:",
        "validity": "It works once, within 15 minutes.",
    },
    "fr": {
        "code_label": "Ou saisissez ce code dans l’application\u00a0:",
        "validity": "Il est à usage unique et valable 15\u00a0minutes.",
    },
}

MAIL_TEXTS = {
    "en": {
        "verify": {
            "title": "Sign in to Ausculta",
            "introduction": "Open this link on your phone to sign in. No password is needed.",
            "action": "Sign in",
            "disclaimer": "If you didn’t ask to sign in, you can ignore this message.",
        },
        "sign_up": {
            "title": "Welcome to Ausculta",
            "introduction": "Confirm your e-mail address on the phone where you signed up.",
            "action": "Confirm my address",
            "disclaimer": "If you didn’t create this account, you can ignore this message.",
        },
        "reset": {
            "title": "Reset your Ausculta password",
            "introduction": "Open this link on your phone to choose a new password.",
            "action": "Choose a password",
            "disclaimer": "If you didn’t ask for this, ignore it. Your password stays the same.",
        },
    },
    "fr": {
        "verify": {
            "title": "Connectez-vous à Ausculta",
            "introduction": (
                "Ouvrez ce lien sur votre téléphone pour vous connecter sans mot de passe."
            ),
            "action": "Me connecter",
            "disclaimer": "Si vous n’avez pas demandé à vous connecter, ignorez ce message.",
        },
        "sign_up": {
            "title": "Bienvenue sur Ausculta",
            "introduction": (
                "Confirmez votre adresse e-mail sur le téléphone utilisé pour votre inscription."
            ),
            "action": "Confirmer mon adresse",
            "disclaimer": "Si vous n’avez pas créé ce compte, ignorez ce message.",
        },
        "reset": {
            "title": "Réinitialisez votre mot de passe Ausculta",
            "introduction": (
                "Ouvrez ce lien sur votre téléphone pour choisir un nouveau mot de passe."
            ),
            "action": "Choisir un mot de passe",
            "disclaimer": (
                "Si vous n’avez rien demandé, ignorez ce message. Votre mot de passe est inchangé."
            ),
        },
    },
}

LINK_PAGE_TEXTS = {
    "en": {
        "title": "Continue in Ausculta",
        "introduction": "Tap the button on the phone where the app is installed.",
        "action": "Open Ausculta",
        "fallback": "Open the app on your phone and type the code from the e-mail.",
    },
    "fr": {
        "title": "Continuez dans Ausculta",
        "introduction": "Touchez le bouton sur le téléphone où l’application est installée.",
        "action": "Ouvrir Ausculta",
        "fallback": "Ouvrez l’application sur votre téléphone et saisissez le code reçu.",
    },
}
