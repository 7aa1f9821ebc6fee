import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fastifyCors } from '@fastify/cors';
import { fastifyStatic } from '@fastify/static';
import { decode, encode } from 'cbor-x';
import { fastify } from 'fastify';
import { createHostCalls, type HostCalls } from './hostCalls';

const MAX_BODY_BYTES = 256 * 1024 * 1024;
const PHONE_ID = /^[\w-]+$/;

/**
 * Does for the browser preview what a browser cannot: keeps real files and runs real models.
 * Each browser profile plays one phone, with a folder of its own. Resolves to the host's address.
 */
export async function startDeviceHost(folder: string, allowedOrigins: string[]): Promise<string> {
  await mkdir(folder, { recursive: true });
  const phones = new Map<string, HostCalls>();

  const app = fastify({ bodyLimit: MAX_BODY_BYTES });
  await app.register(fastifyCors, { origin: allowedOrigins, maxAge: 7200 });
  await app.register(fastifyStatic, { root: folder, prefix: '/files/' });
  app.addContentTypeParser('application/cbor', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, decode(body as Buffer)),
  );

  app.post<{ Params: { phoneId: string; name: keyof HostCalls }; Body: unknown[] }>(
    '/calls/:phoneId/:name',
    async ({ params: { phoneId, name }, headers, body }, reply) => {
      if (!allowedOrigins.includes(headers.origin ?? '')) return reply.code(403).send();
      if (!PHONE_ID.test(phoneId)) return reply.callNotFound();
      const calls = phones.get(phoneId) ?? createHostCalls(join(folder, phoneId));
      phones.set(phoneId, calls);
      if (!Object.hasOwn(calls, name)) return reply.callNotFound();
      return encode(await Reflect.apply(calls[name], calls, body));
    },
  );

  return app.listen({ host: '127.0.0.1', port: 0 });
}
