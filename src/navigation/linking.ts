import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from './types';

/** Maps the mail links `ausculta://verify` and `ausculta://reset` to their screens. */
export function createLinkingOptions(isSignedIn: boolean): LinkingOptions<RootStackParams> {
  return {
    prefixes: ['ausculta://'],
    config: {
      // The route that Back returns to after a link has started the app.
      initialRouteName: isSignedIn ? 'Tabs' : 'SignIn',
      screens: { VerifyCode: 'verify', ResetPassword: 'reset' },
    },
  };
}
