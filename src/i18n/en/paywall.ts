export const paywall = {
  titles: {
    case: 'See every patient',
    sheet: 'Read every sheet',
    vignettes: 'Train on every vignette',
    questions: 'Practise every question',
  },
  introduction: 'The whole library opens right away.',
  itemIntroduction: '“{{title}}” and the rest of the library open right away.',
  benefits: {
    cases: {
      title: 'Every case',
      countedTitle: 'All {{total}} cases',
      detail: 'With every branch and its debrief',
    },
    vignettes: {
      title: 'Every vignette',
      countedTitle: 'All {{total}} vignettes',
      detail: 'The diagnoses you must not miss',
    },
    sheets: {
      title: 'Every sheet',
      countedTitle: 'All {{total}} sheets',
      detail: 'Red flags at hand, even offline',
    },
    questions: {
      title: 'Every question',
      countedTitle: 'All {{total}} questions',
      detail: 'Each with its explanation',
    },
  },
  plans: {
    yearly: {
      title: 'Yearly',
      detail: 'Billed once a year',
      action: 'Subscribe for {{price}} a year',
    },
    monthly: {
      title: 'Monthly',
      detail: 'Billed every month',
      action: 'Subscribe for {{price}} a month',
    },
  },
  saving: 'Save {{percent}}',
  renewal: {
    apple: 'Renews automatically until you cancel in the App Store.',
    google: 'Renews automatically until you cancel in Google Play.',
  },
  restore: 'Restore',
  restoreRefused: 'Restore my purchase',
  leave: 'Keep studying meanwhile',
  terms: 'Terms',
  privacy: 'Privacy',
  loading: 'Loading prices…',
  unavailable: {
    title: 'Prices are unavailable',
    apple: 'Check that you are signed in to the App Store, then try again.',
    google: 'Check that you are signed in to Google Play, then try again.',
    offline: 'They appear as soon as you reconnect.',
  },
  outcomes: {
    pending: 'Your purchase is waiting for approval. Premium opens as soon as it goes through.',
    unconfirmed:
      'Your payment went through. Premium opens as soon as we can confirm it, with nothing more to pay.',
    cancelled: 'Purchase cancelled. You were not charged.',
    refused: 'We could not confirm this purchase. Try restoring it, or write to {{email}}.',
    purchaseFailed: 'The purchase did not go through. Please try again.',
    nothingToRestore: 'This store account has no active subscription to restore.',
    restoreFailed: 'We could not restore your purchases. Please try again.',
    offline: 'You are offline.',
  },
  active: {
    purchased: 'Welcome to Premium',
    restored: 'Premium is restored',
    existing: 'Premium is active',
  },
  statuses: { active: 'Active', ended: 'Ended', none: 'Not active' },
  summary: '{{plan}} · until {{date}}',
  manage: 'Manage my subscription',
  manageDetail: {
    apple: 'Change or cancel in the App Store',
    google: 'Cancel in Google Play',
  },
  termsTitle: 'Terms of use',
  privacyTitle: 'Privacy policy',
};
