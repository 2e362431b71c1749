import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { mailDirectory, ports } from './environment';

/** Playwright's global set-up: an SMTP server that keeps each recipient's latest mail in a file. */
export default function startMailServer() {
  rmSync(mailDirectory, { recursive: true, force: true });
  mkdirSync(mailDirectory, { recursive: true });
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      const { subject, text, html } = await simpleParser(stream);
      for (const { address } of envelope.rcptTo) {
        const filePath = path.join(mailDirectory, address);
        writeFileSync(`${filePath}.partial`, JSON.stringify({ subject, text, html }));
        renameSync(`${filePath}.partial`, filePath);
      }
      acknowledge();
    },
  });
  server.listen(ports.smtp, '127.0.0.1');
  return () => server.close();
}
