import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { LearnerRecord } from '../../src/domain/sync/recordEntry';
import type {
  CaseDetail,
  Entitlement,
  ErrorBody,
  HistoryTopic,
  Language,
  Question,
  RecordKind,
  Sheet,
  User,
  Vignette,
} from '../../src/schemas/api';

export interface Library {
  /** Every version of every case. */
  cases: CaseDetail[];
  historyTopics: HistoryTopic[];
  vignettes: Vignette[];
  sheets: Sheet[];
  questions: Question[];
  /** PNG bytes in base64, by image id. */
  images: Record<string, string>;
}

export interface RecordRow {
  kind: RecordKind;
  id: string;
  /** Null for a deletion. */
  record: LearnerRecord | null;
  revision: number;
}

export interface FakeAccount {
  user: User;
  password: string | null;
  tokens: Set<string>;
  entitlements: Entitlement[];
  /** In order of revision. */
  rows: RecordRow[];
}

export interface SentCode {
  email: string;
  purpose: 'verify' | 'reset';
  code: string;
}

export interface FakeApiState {
  libraries: Record<Language, Library>;
  accounts: FakeAccount[];
  /** The codes that were mailed and not yet used. */
  sentCodes: SentCode[];
  onCodeSent?: (sentCode: SentCode) => void;
}

export function createError(
  status: ContentfulStatusCode,
  code: string,
  fields?: ErrorBody['fields'],
): HTTPException {
  const body: ErrorBody = { code, message: code, fields };
  return new HTTPException(status, { res: Response.json(body, { status }) });
}

export function getToken(context: Context): string {
  return context.req.header('Authorization')?.replace('Bearer ', '') ?? '';
}

export function requireAccount(state: FakeApiState, context: Context): FakeAccount {
  const account = state.accounts.find(({ tokens }) => tokens.has(getToken(context)));
  if (!account) throw createError(401, 'not_authenticated');
  return account;
}

export function createAccount(
  state: FakeApiState,
  { password, ...profile }: Partial<User> & { email: string; password?: string },
): FakeAccount {
  const user: User = {
    id: crypto.randomUUID(),
    displayName: null,
    level: 'student',
    language: 'en',
    diagnosticsOptIn: true,
    emailConfirmed: false,
    hasPassword: password !== undefined,
    createdAt: new Date().toISOString(),
    ...profile,
  };
  const account = {
    user,
    password: password ?? null,
    tokens: new Set<string>(),
    entitlements: [],
    rows: [],
  };
  state.accounts.push(account);
  return account;
}

export function issueToken(account: FakeAccount): string {
  const token = crypto.randomUUID();
  account.tokens.add(token);
  return token;
}

export function grantPremium(account: FakeAccount, overrides: Partial<Entitlement> = {}): void {
  account.entitlements = [
    {
      productId: 'premium_yearly',
      status: 'active',
      expiresAt: null,
      source: 'store',
      store: 'apple',
      updatedAt: new Date().toISOString(),
      ...overrides,
    },
  ];
}

export function findRow(account: FakeAccount, kind: RecordKind, id: string): RecordRow | undefined {
  return account.rows.find((row) => row.kind === kind && row.id === id);
}

export function storeRow(account: FakeAccount, row: Omit<RecordRow, 'revision'>): void {
  const revision = (account.rows.at(-1)?.revision ?? 0) + 1;
  const replacedRow = findRow(account, row.kind, row.id);
  account.rows = [...account.rows.filter((other) => other !== replacedRow), { ...row, revision }];
}
