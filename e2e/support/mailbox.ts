import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { mailDirectory } from './environment';

/** Waits for a mail to `email` and removes it, so that the next call waits for a new one. */
export async function takeMail(email: string) {
  const filePath = path.join(mailDirectory, email);
  await expect.poll(() => existsSync(filePath), { timeout: 60_000 }).toBe(true);
  const mail: Record<'subject' | 'text' | 'html', string> = JSON.parse(
    readFileSync(filePath, 'utf8'),
  );
  rmSync(filePath);
  return { ...mail, code: /[0-9A-Z]{5}-[0-9A-Z]{5}/.exec(mail.text)![0] };
}
