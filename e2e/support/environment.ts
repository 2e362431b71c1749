import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '../..');

const serverEnvironmentFile = path.join(projectRoot, 'server/.env');
if (existsSync(serverEnvironmentFile)) process.loadEnvFile(serverEnvironmentFile);

/** The tests listen on E2E_PORT and the three ports after it. */
const firstPort = Number(process.env.E2E_PORT ?? 8100);

export const ports = {
  preview: firstPort,
  smtp: firstPort + 1,
  api: firstPort + 2,
  libraryApi: firstPort + 3,
};

export const previewUrl = `http://127.0.0.1:${ports.preview}`;
/** Django with the fixtures of e2e/content. */
export const apiUrl = `http://127.0.0.1:${ports.api}`;
/** Django with the starter library. */
export const libraryApiUrl = `http://127.0.0.1:${ports.libraryApi}`;

export const scratchDirectory = path.join(tmpdir(), `ausculta-e2e-${firstPort}`);
export const previewDirectory = path.join(scratchDirectory, 'preview');
export const mailDirectory = path.join(scratchDirectory, 'mail');

/** The settings of the Django server on `port`, which has a database of its own. */
export function getServerEnvironment(port: number) {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///ausculta');
  databaseUrl.pathname += `_e2e_${port}`;
  return {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: databaseUrl.href,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
    MEDIA_ROOT: path.join(scratchDirectory, `media-${port}`),
  };
}
