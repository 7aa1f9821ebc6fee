import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { sha256 } from '../secrets';

const MAX_REMEMBERED_TOKENS = 20_000;

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller's row in `installs`, on routes behind `requireInstall`. */
    installId: string;
  }
}

/** Refuses every request to this scope that does not carry an install id we issued. */
export function requireInstall(scope: FastifyInstance, db: Database): void {
  const idsByToken = new Map<string, string>();

  async function lookUp(token: string): Promise<string | undefined> {
    const install = await db
      .selectFrom('installs')
      .select('id')
      .where('token_hash', '=', sha256(token))
      .executeTakeFirst();
    if (idsByToken.size >= MAX_REMEMBERED_TOKENS) idsByToken.clear();
    if (install) idsByToken.set(token, install.id);
    else idsByToken.delete(token);
    return install?.id;
  }

  async function installIdFor(token: string, method: string): Promise<string | undefined> {
    // A write needs the row to be there now, and a database restored from a backup may lack it.
    const remembered = method === 'GET' ? idsByToken.get(token) : undefined;
    return remembered ?? lookUp(token);
  }

  scope.decorateRequest('installId', '');
  // Not `onRequest`, which would run ahead of the rate limit and leave wrong tokens uncounted.
  scope.addHook('preParsing', async (request, reply) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const installId = token && (await installIdFor(token, request.method));
    if (!installId) {
      reply.header('www-authenticate', 'Bearer');
      throw new HttpError(401, 'Send an install id from POST /installs as the bearer token');
    }
    request.installId = installId;
  });
}
