/** `api` is keyed by the API's error codes, and `fields` by field error codes. */
export const errors = {
  unexpected: 'Something went wrong. Please try again.',
  api: {
    offline: 'You are offline.',
    validation_failed: 'Check what you entered and try again.',
    invalid_credentials: 'That e-mail and password don’t match.',
    invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
    not_authenticated: 'Your session has ended. Please sign in again.',
    throttled: 'Too many tries. Wait a few minutes, then try again.',
    server_error: 'Our server has a problem. Please try again in a moment.',
  },
  fields: {
    required: 'Please fill this in.',
    invalid: 'That doesn’t look right. Please check it.',
    max_length: 'That is too long.',
    email_invalid: 'Enter a valid e-mail address.',
    email_taken: 'This address already has an account. Sign in instead.',
    password_too_short: 'Use at least 8 characters.',
    password_too_common: 'That password is too easy to guess.',
    password_entirely_numeric: 'Use more than digits.',
  },
};
