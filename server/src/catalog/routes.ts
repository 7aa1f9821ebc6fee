import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { MAX_QUERY_LENGTH, type CatalogBook } from '../../../src/api/contract';
import { HttpError } from '../http/httpError';
import type { RouteLimits } from '../http/rateLimits';
import type { OpenBookFile } from './fileCache';
import type { Catalog } from './search';
import type { BookFileKind } from './source';

const MAX_PAGE = 10_000;
const FILE_HEADERS = {
  epub: { 'content-type': 'application/epub+zip' },
  cover: { 'content-type': 'image/jpeg', 'cache-control': 'public, max-age=604800' },
};

// An empty parameter means the same as a missing one.
const querystring = z.object({
  query: z.string().max(MAX_QUERY_LENGTH).default(''),
  language: z
    .string()
    .regex(/^([a-z]{2,3})?$/, 'must be a code such as en')
    .default(''),
  page: z.preprocess((page) => page || 1, z.coerce.number().int().min(1).max(MAX_PAGE)).default(1),
});
const params = z.object({ id: z.coerce.number().pipe(z.int32().min(1)) });

interface CatalogRouteParts {
  catalog: Catalog;
  openFile: OpenBookFile;
  limits: RouteLimits;
  publicUrlFor(request: FastifyRequest): string;
}

export function addCatalogRoutes(app: FastifyInstance, parts: CatalogRouteParts): void {
  const typed = app.withTypeProvider<ZodTypeProvider>();

  typed.get('/catalog', { schema: { querystring } }, async (request): Promise<CatalogBook[]> => {
    const language = request.query.language || null;
    const books = await parts.catalog.search({ ...request.query, language });
    const publicUrl = parts.publicUrlFor(request);
    return books.map((book) => ({ ...book, coverUrl: `${publicUrl}/covers/${book.id}.jpg` }));
  });

  typed.get('/catalog/:id/epub', { schema: { params } }, (request, reply) =>
    sendBookFile(parts, reply, request.params.id, 'epub'),
  );
}

/** Needs no install id, so that a plain image view can load it. */
export function addCoverRoute(app: FastifyInstance, parts: CatalogRouteParts): void {
  app
    .withTypeProvider<ZodTypeProvider>()
    .get('/covers/:id.jpg', { schema: { params }, config: parts.limits.often }, (request, reply) =>
      sendBookFile(parts, reply, request.params.id, 'cover'),
    );
}

async function sendBookFile(
  { catalog, openFile }: CatalogRouteParts,
  reply: FastifyReply,
  id: number,
  kind: BookFileKind,
): Promise<FastifyReply> {
  if (!(await catalog.offers(id))) throw new HttpError(404, 'The catalog does not offer this book');
  const file = await openFile(id, kind);
  const { size } = await file.stat();
  return reply
    .headers({ ...FILE_HEADERS[kind], 'content-length': size })
    .send(file.createReadStream());
}
