import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { migrate } from './db/database';
import { workOnJobs } from './jobs/workOnJobs';
import type { Mailer } from './mail/mailer';
import { addRoutes, type RouteParts } from './routes';

interface AppParts extends Omit<RouteParts, 'publicUrlFor'> {
  mailer: Mailer;
  reloadCatalog(signal: AbortSignal): Promise<unknown>;
  host: string;
  port: number;
  /** Null answers each caller with the address that it used, which only suits a private network. */
  publicUrl: string | null;
}

export interface RunningApp {
  loopbackUrl: string;
  /** Lets requests and jobs finish. The pool stays its owner's to end. */
  stop(): Promise<void>;
}

/** Migrates, serves the routes on `server` and works on the job queue. */
export async function startApp(server: FastifyInstance, parts: AppParts): Promise<RunningApp> {
  await migrate(parts.pool);
  await addRoutes(server, {
    ...parts,
    publicUrlFor: (request) => parts.publicUrl ?? `${request.protocol}://${request.host}`,
  });
  await server.listen({ host: parts.host, port: parts.port });

  const loopbackUrl = `http://127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  const publicUrl = parts.publicUrl ?? loopbackUrl;
  const stopping = new AbortController();
  const jobsFinished = workOnJobs({ ...parts, publicUrl }, server.log, stopping.signal);

  return {
    loopbackUrl,
    async stop() {
      stopping.abort();
      await Promise.all([server.close(), jobsFinished]);
    },
  };
}
