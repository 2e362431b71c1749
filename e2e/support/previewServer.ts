import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { ports, previewDirectory } from './environment';

const app = new Hono();
app.use(serveStatic({ root: previewDirectory }));
// Any other path is a deep link, which the app resolves.
app.use(serveStatic({ root: previewDirectory, path: 'index.html' }));

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: ports.preview });
