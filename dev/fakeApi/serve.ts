import { serve } from '@hono/node-server';

import { createFakeApi } from './fakeApi';
import { createSeededState } from './seededState';

const port = Number(process.env.API_PORT ?? 8000);
const state = createSeededState();
state.onCodeSent = ({ email, purpose, code }) =>
  console.log(`Code to ${purpose} ${email}: ${code}`);

serve({ fetch: createFakeApi(state).fetch, port }, () =>
  console.log(`In-memory API: http://localhost:${port}`),
);
