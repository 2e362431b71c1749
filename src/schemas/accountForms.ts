import { z } from 'zod/v3';

import type { Level } from './api';

// Each error message is a key of `errors.fields` in the translations.

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 80;

export const levels = ['student', 'extern', 'intern', 'doctor', 'other'] as const satisfies Level[];

const email = z.string().trim().max(MAX_EMAIL_LENGTH, 'max_length').email('email_invalid');
const code = z.string().trim().min(1, 'required');
const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'max_length');
const displayName = z
  .string()
  .trim()
  .max(MAX_DISPLAY_NAME_LENGTH, 'max_length')
  .transform((name) => name || null);

export const emailFormSchema = z.object({ email });
export const codeFormSchema = z.object({ code });
export const displayNameFormSchema = z.object({ displayName });
export const passwordResetFormSchema = z.object({ code, password: newPassword });
export const signUpFormSchema = z.object({
  email,
  password: newPassword,
  displayName,
  level: z.enum(levels),
});
export const signInFormSchema = z
  .object({ method: z.enum(['link', 'password']), email, password: z.string() })
  .refine(({ method, password }) => method === 'link' || password !== '', {
    path: ['password'],
    message: 'required',
  });

/** The parameters of a mail link, which come from outside the app. */
export const mailLinkSchema = z.object({ email, code: z.string().default('') });

export type MailLink = z.output<typeof mailLinkSchema>;
