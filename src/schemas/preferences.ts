import { z } from 'zod/v3';

export const preferencesSchema = z.object({
  language: z.enum(['en', 'fr']),
  appearance: z.enum(['dark', 'light', 'system']),
  diagnosticsEnabled: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Appearance = Preferences['appearance'];
