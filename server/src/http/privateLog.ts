import type { FastifyRequest } from 'fastify';
import { messageWithCauses } from '../messageWithCauses';

/** Libraries quote what they were given: an e-mail address, a URL with a token, a search. */
export function withoutPrivateParts(message: string): string {
  return message.replace(/".*"|\S*[@/]\S*/g, '[hidden]');
}

export const privateSerializers = {
  // The route's pattern only: the URL holds searches and link tokens.
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: Error & { code?: string }) => ({
    type: error.constructor.name,
    code: error.code,
    message: withoutPrivateParts(messageWithCauses(error)),
    stack: error.stack?.match(/^ +at .*/gm)?.join('\n') ?? '',
  }),
};
