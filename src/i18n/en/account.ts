export const account = {
  fields: {
    email: 'E-mail',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least 8 characters.',
    displayName: 'Name (optional)',
    level: 'Your level',
    code: 'Code from the e-mail',
  },
  notices: {
    sessionExpired: 'You were signed out. Sign in again to carry on.',
    accountDeleted: 'Your account has been deleted.',
  },
  signIn: {
    tagline: 'Meet the patient. Make the call.\nLearn why.',
    method: 'How to sign in',
    linkMethod: 'E-mail link',
    linkHint: 'We’ll mail you a link and a code. No password needed.',
    submit: 'Sign in',
    sendLink: 'Send me a link',
    forgotPassword: 'Forgot your password?',
    newHere: 'New here?',
  },
  signUp: {
    title: 'Create an account',
    message: 'Your cases, notes and progress follow you on every device.',
    submit: 'Create account',
  },
  forgotPassword: {
    title: 'Reset your password',
    message: 'We’ll mail you a code to choose a new one.',
  },
  code: {
    send: 'Send me a code',
    sent: 'Open the link we sent to {{email}}, or type its code here. It lasts 15 minutes.',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Check your spam folder too.',
  },
  verify: {
    signInTitle: 'Check your e-mail',
    confirmTitle: 'Confirm your e-mail',
    confirm: 'Confirm e-mail',
    confirmedTitle: 'E-mail confirmed',
    confirmedMessage: 'You can always get back into your account with {{email}}.',
  },
  reset: {
    title: 'Set a new password',
    explanation: 'We’ll mail a code to {{email}}. A new password signs out your other devices.',
    message: 'If {{email}} has an account, we’ve sent it a code that lasts 15 minutes.',
    signedInMessage: 'We’ve sent a code to {{email}}. It lasts 15 minutes.',
    submit: 'Save password',
    savedTitle: 'Password saved',
    savedMessage: 'Your other devices have been signed out.',
  },
  passwordRemoved: {
    title: 'Your old password was removed',
    message:
      'It was set before this address was confirmed, so we removed it to protect your account. Set a new one with a mailed code, now or later in Settings.',
    later: 'Later',
  },
  link: {
    incompleteTitle: 'This link is incomplete',
    incompleteMessage: 'Open it again from the e-mail, or ask for a new one.',
    otherAccountTitle: 'This link is for another account',
    otherAccountMessage:
      'You are signed in as {{email}}. Sign out in Settings, then open the link again.',
  },
};
