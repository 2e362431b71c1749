/** Exports both production bundles, and fails if one is too large or holds code from dev/. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 5_000_000;

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...platformArguments,
      '--source-maps',
      'external',
      '--output-dir',
      outputDirectory,
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: 'https://api.example.org',
        EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.org',
      },
    },
  );
}

function findProblems(outputDirectory: string, platform: string): string[] {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((source) => source.startsWith('/dev/'))
    .map((source) => `it includes ${source}`);
  if (!sources.includes('/App.tsx')) problems.push('its source map does not list /App.tsx');
  if (byteCount > MAX_BUNDLE_BYTES) problems.push(`it exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return problems.map((problem) => `The ${platform} bundle is refused: ${problem}.`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ausculta-bundles-'));
try {
  exportBundles(outputDirectory);
  const problems = PLATFORMS.flatMap((platform) => findProblems(outputDirectory, platform));
  problems.forEach((problem) => console.error(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
