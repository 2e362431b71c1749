export const settings = {
  title: 'Settings',
  confirmEmailHint: 'So that you can always get back in',
  name: 'Name',
  nameTitle: 'What should we call you?',
  notSet: 'Not set',
  save: 'Save',
  level: 'Level',
  addPassword: 'Add a password',
  preferences: 'Preferences',
  language: 'Language',
  appearance: 'Appearance',
  appearances: { dark: 'Dark', light: 'Light', system: 'System' },
  diagnostics: 'Send crash reports',
  diagnosticsHint: 'Never linked to your account',
  offline: 'Offline',
  sync: {
    now: 'Sync now',
    running: 'Syncing…',
    done: 'Everything is synced',
    incomplete: 'Some changes are not synced',
    rejected_one: '{{count}} change could not be saved to your account. It is only on this device.',
    rejected_other:
      '{{count}} changes could not be saved to your account. They are only on this device.',
    storageFailure:
      'This device could not save your latest changes. Free up some space, and keep the app open until they have synced.',
  },
  download: {
    label: 'Download everything for offline use',
    idle: 'Cases, images, vignettes, sheets and questions',
    running: 'Downloading, {{completedCount}} of {{totalCount}}',
    done: 'Ready to use offline',
    offline: 'You are offline. Reconnect, then tap to carry on.',
    error: 'The download stopped. Tap to try again.',
  },
  about: {
    title: 'About',
    training: 'For training only',
    trainingDetail:
      'Ausculta’s patients are fictional. Never use it to make decisions about a real patient.',
    content: 'Model-written content',
    contentDetail:
      'An AI model wrote the library. An item without a review date has not been checked by a clinician.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your progress is safe in your account. It leaves this device until you sign in again.',
    unsynced_one:
      '{{count}} change has not synced yet. It stays on this device until you sign in here again.',
    unsynced_other:
      '{{count}} changes have not synced yet. They stay on this device until you sign in here again.',
    confirm: 'Sign out of this device',
  },
  deletion: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your attempts, notes and bookmarks are erased for good. This doesn’t cancel a store subscription.',
    confirm: 'Delete my account',
    cancel: 'Keep my account',
  },
};
