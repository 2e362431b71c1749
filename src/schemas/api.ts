// `npm run generate:api` writes api.generated.ts from server/openapi.yaml.
export type * from './api.generated';
export type { PatchedUserRequest as UserChanges } from './api.generated';
