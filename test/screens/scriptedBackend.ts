import { once } from 'node:events';
import { createServer } from 'node:http';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/**
 * A backend for what the real one will not do on demand. Each route is a function of the query,
 * and one that returns nothing leaves the call hanging. Resolves to the backend's address.
 */
export async function startScriptedBackend(scripted) {
  const routes = { '/installs': () => ({ installId: 'one' }), ...scripted };
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    if (!routes[pathname]) return response.writeHead(404).end();
    const answer = routes[pathname](Object.fromEntries(searchParams));
    if (answer) response.end(JSON.stringify(answer));
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
