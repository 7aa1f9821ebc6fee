import { fastify, type FastifyError, type FastifyInstance, type LogLevel } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { HttpError } from './httpError';
import { privateSerializers } from './privateLog';
import { OneLinePerRequest } from './requestLog';

const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const SILENT_SOCKET_TIMEOUT_MS = 120_000;

interface HttpServerOptions {
  logLevel: LogLevel;
  /** Standard output, unless given. */
  logStream?: { write(line: string): void };
  /** Addresses or ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
}

/** Fastify with our limits, logging and error answers, and no routes yet. */
export function createHttpServer(options: HttpServerOptions): FastifyInstance {
  const app = fastify({
    logger: { level: options.logLevel, stream: options.logStream, serializers: privateSerializers },
    logController: new OneLinePerRequest(),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SILENT_SOCKET_TIMEOUT_MS,
  });
  app.setValidatorCompiler(validatorCompiler);

  // Fastify's own handler would log the whole URL.
  app.setNotFoundHandler((_request, reply) => {
    reply.code(404).send({ message: 'There is nothing at this address' });
  });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status >= 500) request.log.error({ err: error }, 'request failed');
    const isForCaller = status < 500 || error instanceof HttpError;
    reply.code(status).send({ message: isForCaller ? error.message : 'Something went wrong' });
  });

  // A connection that was busy when closing began would otherwise be kept alive, and hold it up.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });

  return app;
}
