import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves what `npm run build:web` made, on a free local port. */
export async function serveBuild() {
  const server = createServer(sirv('dist/web')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
