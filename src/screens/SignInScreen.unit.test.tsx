import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillField, openDeepLink, pressControl } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGIN } from '../../dev/testing/testDevice';

const { email } = TEST_LOGIN;

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });
const getLastCode = (server) => server.state.sentCodes.at(-1).code;
const buildLink = (path, code, address = email) =>
  `ausculta://${path}?email=${encodeURIComponent(address)}&code=${code}`;

async function signInWithPassword(login) {
  await fillField('E-mail', login.email);
  await fillField('Password', login.password);
  await pressControl('Sign in');
}

async function requestMagicLink() {
  await pressControl('E-mail link', 'radio');
  await fillField('E-mail', email);
  await pressControl('Send me a link');
  await screen.findByText('Check your e-mail');
}

describe('password sign-in', () => {
  it('opens the tabs with valid credentials', async () => {
    await renderApp({ isSignedIn: false });

    await signInWithPassword({ ...TEST_LOGIN, email: ` ${email} ` });

    expect(await findHomeTab()).toBeSelected();
  });

  it('rejects an invalid e-mail without a request', async () => {
    const { network } = await renderApp({ isSignedIn: false });

    await signInWithPassword({ ...TEST_LOGIN, email: 'learner@' });

    expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
    expect(network.requestLog).toEqual([]);
  });

  it('reports a wrong password and keeps the e-mail', async () => {
    await renderApp({ isSignedIn: false });

    await signInWithPassword({ email, password: 'wrong password' });

    expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });

  it('says that the phone is offline', async () => {
    await renderApp({ isSignedIn: false, isOnline: false });

    await signInWithPassword(TEST_LOGIN);

    expect(await screen.findByText('You are offline.')).toBeOnTheScreen();
  });

  it('succeeds on a second try after reconnecting', async () => {
    const { network } = await renderApp({ isSignedIn: false, isOnline: false });
    await signInWithPassword(TEST_LOGIN);
    await screen.findByText('You are offline.');

    network.setOnline(true);
    await pressControl('Sign in');

    expect(await findHomeTab()).toBeSelected();
  });

  it('reveals the password on request', async () => {
    await renderApp({ isSignedIn: false });

    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('switches to French', async () => {
    await renderApp({ isSignedIn: false });

    await pressControl('Français');

    expect(screen.getByRole('button', { name: 'Se connecter' })).toBeOnTheScreen();
  });

  it('explains a sign-out caused by a revoked token', async () => {
    const { server, restartApp } = await renderApp();

    server.account.tokens.clear();
    await restartApp();

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  async function fillSignUpForm(login) {
    await pressControl('Create an account');
    await fillField('E-mail', login.email);
    await fillField('Password', login.password);
  }

  it('creates the account with its level and name', async () => {
    const { server } = await renderApp({ isSignedIn: false });

    await fillSignUpForm({ ...TEST_LOGIN, email: 'new@example.org' });
    await fillField('Name (optional)', 'Inès');
    await pressControl('Intern', 'radio');
    await pressControl('Create account');

    await findHomeTab();
    expect(server.state.accounts[1].user).toMatchObject({ displayName: 'Inès', level: 'intern' });
  });

  it('says that an address is taken', async () => {
    await renderApp({ isSignedIn: false });

    await fillSignUpForm(TEST_LOGIN);
    await pressControl('Create account');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  it('rejects a short password', async () => {
    await renderApp({ isSignedIn: false });

    await fillSignUpForm({ email: 'new@example.org', password: 'short' });
    await pressControl('Create account');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });
});

describe('magic link', () => {
  it('signs in with a code typed in lower case with a space', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    await requestMagicLink();
    const code = getLastCode(server).toLowerCase();

    await fillField('Code from the e-mail', `${code.slice(0, 5)} ${code.slice(5)}`);
    await pressControl('Sign in');

    expect(await findHomeTab()).toBeSelected();
  });

  it('signs in when the link arrives on the code screen', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    await requestMagicLink();

    await openDeepLink(buildLink('verify', getLastCode(server)));

    expect(await findHomeTab()).toBeSelected();
  });

  it('signs in when the link starts the app', async () => {
    const { server, restartApp } = await renderApp({ isSignedIn: false });
    await requestMagicLink();
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce(buildLink('verify', getLastCode(server)));

    await restartApp();

    expect(await findHomeTab()).toBeSelected();
  });

  it('reports an expired link', async () => {
    await renderApp({ isSignedIn: false });

    await openDeepLink(buildLink('verify', 'EXPIRED'));

    expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  });

  it('reports a link without an address', async () => {
    await renderApp({ isSignedIn: false });

    await openDeepLink('ausculta://verify?code=ABC');

    expect(await screen.findByText('This link is incomplete')).toBeOnTheScreen();
  });

  it('sends a new code on request', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    await requestMagicLink();

    await pressControl('Send a new code');

    await screen.findByText(/A new code is on its way/);
    expect(server.state.sentCodes).toHaveLength(2);
  });

  it('says that the password of an unconfirmed address was removed', async () => {
    const { server } = await renderApp({ isSignedIn: false, user: { emailConfirmed: false } });
    await requestMagicLink();

    await openDeepLink(buildLink('verify', getLastCode(server)));

    expect(await screen.findByText('Your old password was removed')).toBeOnTheScreen();
  });

  it('confirms the address of a signed-in learner and keeps the password', async () => {
    const { server } = await renderApp({ user: { emailConfirmed: false } });
    server.state.sentCodes.push({ email, purpose: 'verify', code: 'ABC' });

    await openDeepLink(buildLink('verify', 'ABC'));

    expect(await screen.findByText('E-mail confirmed')).toBeOnTheScreen();
    expect(server.account.password).toBe(TEST_LOGIN.password);
  });

  it('does not switch a signed-in learner to the account of a link', async () => {
    const { network } = await renderApp();

    await openDeepLink(buildLink('verify', 'ABC', 'other@example.org'));

    expect(await screen.findByText('This link is for another account')).toBeOnTheScreen();
    expect(network.requestLog).not.toContain('POST /auth/verify');
  });
});

describe('password reset', () => {
  it('sets the new password and signs in', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    await fillField('E-mail', email);
    await pressControl('Forgot your password?');
    await pressControl('Send me a code');
    await screen.findByLabelText('New password');

    await openDeepLink(buildLink('reset', getLastCode(server)));
    await fillField('New password', 'another long password');
    await pressControl('Save password');

    await findHomeTab();
    expect(server.account.password).toBe('another long password');
  });
});
