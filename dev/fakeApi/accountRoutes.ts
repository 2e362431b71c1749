import { Hono } from 'hono';
import type { Context } from 'hono';

import type {
  AuthResult,
  CodeRequest,
  LoginRequest,
  ResetConfirmRequest,
  SignUpRequest,
  UserChanges,
  VerifyRequest,
} from '../../src/schemas/api';
import { createAccount, createError, getToken, issueToken, requireAccount } from './state';
import type { FakeAccount, FakeApiState, SentCode } from './state';

const MIN_PASSWORD_LENGTH = 8;

async function readRequest<Request extends { email: string }>(context: Context): Promise<Request> {
  const request = await context.req.json<Request>();
  return { ...request, email: request.email.trim().toLowerCase() };
}

function validatePassword(password: string): void {
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw createError(400, 'validation_failed', { password: ['password_too_short'] });
  }
}

function replacePassword(account: FakeAccount, password: string | null): void {
  account.password = password;
  account.user = { ...account.user, hasPassword: password !== null };
  account.tokens.clear();
}

function createAuthResult(account: FakeAccount, passwordRemoved = false): AuthResult {
  return { token: issueToken(account), user: account.user, passwordRemoved };
}

export function createAccountRoutes(state: FakeApiState): Hono {
  const routes = new Hono();
  const findAccount = (email: string): FakeAccount | undefined =>
    state.accounts.find(({ user }) => user.email === email);

  function sendCode(email: string, purpose: SentCode['purpose']): void {
    const sentCode = { email, purpose, code: crypto.randomUUID().slice(-10).toUpperCase() };
    state.sentCodes.push(sentCode);
    state.onCodeSent?.(sentCode);
  }

  function consumeCode({ email, code }: VerifyRequest, purpose: SentCode['purpose']): FakeAccount {
    const normalizedCode = code.replace(/[\s-]/g, '').toUpperCase();
    const match = state.sentCodes.find(
      (sent) => sent.email === email && sent.purpose === purpose && sent.code === normalizedCode,
    );
    if (!match) throw createError(400, 'invalid_code');
    state.sentCodes = state.sentCodes.filter((sent) => sent !== match);
    return findAccount(email) ?? createAccount(state, { email });
  }

  routes.post('/auth/signup', async (context) => {
    const request = await readRequest<SignUpRequest>(context);
    validatePassword(request.password);
    if (findAccount(request.email)) {
      throw createError(400, 'validation_failed', { email: ['email_taken'] });
    }
    sendCode(request.email, 'verify');
    return context.json(createAuthResult(createAccount(state, request)), 201);
  });

  routes.post('/auth/login', async (context) => {
    const { email, password } = await readRequest<LoginRequest>(context);
    const account = findAccount(email);
    if (account?.password !== password) throw createError(400, 'invalid_credentials');
    return context.json(createAuthResult(account));
  });

  routes.post('/auth/magic-link', async (context) => {
    const { email } = await readRequest<CodeRequest>(context);
    sendCode(email, 'verify');
    return context.body(null, 202);
  });

  routes.post('/auth/reset', async (context) => {
    const { email } = await readRequest<CodeRequest>(context);
    if (findAccount(email)) sendCode(email, 'reset');
    return context.body(null, 202);
  });

  routes.post('/auth/verify', async (context) => {
    const account = consumeCode(await readRequest<VerifyRequest>(context), 'verify');
    const isTrusted = account.user.emailConfirmed || account.tokens.has(getToken(context));
    const passwordRemoved = !isTrusted && account.user.hasPassword;
    if (passwordRemoved) replacePassword(account, null);
    account.user = { ...account.user, emailConfirmed: true };
    return context.json(createAuthResult(account, passwordRemoved));
  });

  routes.post('/auth/reset/confirm', async (context) => {
    const request = await readRequest<ResetConfirmRequest>(context);
    validatePassword(request.password);
    const account = consumeCode(request, 'reset');
    replacePassword(account, request.password);
    account.user = { ...account.user, emailConfirmed: true };
    return context.json(createAuthResult(account));
  });

  routes.post('/auth/logout', (context) => {
    requireAccount(state, context).tokens.delete(getToken(context));
    return context.body(null, 204);
  });

  routes.get('/me', (context) => context.json(requireAccount(state, context).user));

  routes.patch('/me', async (context) => {
    const { user } = requireAccount(state, context);
    return context.json(Object.assign(user, await context.req.json<UserChanges>()));
  });

  routes.delete('/me', (context) => {
    const account = requireAccount(state, context);
    state.accounts = state.accounts.filter((other) => other !== account);
    return context.body(null, 204);
  });

  return routes;
}
