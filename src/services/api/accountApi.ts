import type { AxiosInstance } from 'axios';

import type {
  AuthResult,
  CodeRequest,
  Entitlement,
  EntitlementList,
  LoginRequest,
  ResetConfirmRequest,
  SignUpRequest,
  User,
  UserChanges,
  VerifyRequest,
} from '../../schemas/api';

export interface AccountApi {
  signUp(request: SignUpRequest): Promise<AuthResult>;
  signIn(request: LoginRequest): Promise<AuthResult>;
  requestMagicLink(request: CodeRequest): Promise<void>;
  verifyCode(request: VerifyRequest): Promise<AuthResult>;
  requestPasswordReset(request: CodeRequest): Promise<void>;
  confirmPasswordReset(request: ResetConfirmRequest): Promise<AuthResult>;
  revokeToken(): Promise<void>;
  fetchUser(): Promise<User>;
  updateUser(changes: UserChanges): Promise<User>;
  deleteUser(): Promise<void>;
  fetchEntitlements(): Promise<Entitlement[]>;
}

export function createAccountApi(client: AxiosInstance): AccountApi {
  async function postJson<Result>(path: string, body?: object): Promise<Result> {
    return (await client.post<Result>(path, body)).data;
  }

  return {
    signUp: (request) => postJson('/auth/signup', request),
    signIn: (request) => postJson('/auth/login', request),
    requestMagicLink: (request) => postJson('/auth/magic-link', request),
    verifyCode: (request) => postJson('/auth/verify', request),
    requestPasswordReset: (request) => postJson('/auth/reset', request),
    confirmPasswordReset: (request) => postJson('/auth/reset/confirm', request),
    revokeToken: () => postJson('/auth/logout'),
    fetchUser: async () => (await client.get<User>('/me')).data,
    updateUser: async (changes) => (await client.patch<User>('/me', changes)).data,
    async deleteUser() {
      await client.delete('/me');
    },
    fetchEntitlements: async () =>
      (await client.get<EntitlementList>('/entitlements')).data.results,
  };
}
