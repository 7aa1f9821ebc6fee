import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { text } from 'node:stream/consumers';

const SENTRY_PATH = '/api/1/envelope/';

/** A loopback server that records all it is sent. It stands before the backend, and for Sentry. */
export async function startWiretap(backendUrl) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await text(request);
    requests.push({ method, url, headers, body });
    if (url.startsWith(SENTRY_PATH)) return response.end('{}');
    forward(backendUrl + url, { method, headers }, (answer) => {
      answer.pipe(response.writeHead(answer.statusCode, answer.headers));
    }).end(body);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  const bodiesAt = (path) =>
    requests.filter(({ url }) => url.startsWith(path)).map(({ body }) => body);

  return {
    requests,
    backendUrl: `http://${host}`,
    dsn: `http://public@${host}/1`,
    eventNames: () => bodiesAt('/events').map((body) => JSON.parse(body).name),
    crashes: () => bodiesAt(SENTRY_PATH).map((envelope) => JSON.parse(envelope.split('\n')[2])),
    stop: () => server.close(),
  };
}
