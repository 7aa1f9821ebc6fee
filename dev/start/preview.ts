import { type ChildProcess, fork } from 'node:child_process';
import { join } from 'node:path';
import getPort from 'get-port';
import { type DevBackend, startDevBackend } from '../backend/startDevBackend';
import { startMetro, untilMetroAnswers } from './metro';

interface PreviewOptions {
  databaseUrl: string;
  voicesDir: string;
  /** Where the previewed phones keep their files. */
  phonesDir: string;
  /** Taken if they are free. */
  preferredPorts?: { preview: number; backend: number };
  /** Metro prints nothing, and does not reload the page when a file changes. */
  unattended?: boolean;
}

export interface Preview {
  url: string;
  backend: DevBackend;
  stop(): Promise<void>;
}

/** Starts the backend, the device hosts and Metro. */
export async function startPreview(options: PreviewOptions): Promise<Preview> {
  const { databaseUrl, voicesDir, phonesDir, preferredPorts, unattended = false } = options;
  const port = await getPort({ port: preferredPorts?.preview });
  const url = `http://localhost:${port}`;
  const allowedOrigins = [url, `http://127.0.0.1:${port}`];
  const children: ChildProcess[] = [];

  function forkDeviceHost(): Promise<string> {
    const host = fork(join(__dirname, '../deviceHost/main.ts'), [phonesDir, ...allowedOrigins], {
      execArgv: ['--import', 'tsx'],
    });
    children.push(host);
    return new Promise((resolve, reject) => {
      host.once('message', resolve);
      host.once('exit', () => reject(new Error('The device host stopped before it was ready.')));
    });
  }

  // A model holds its process while it runs, so files are served by another.
  const [filesUrl, modelsUrl, backend] = await Promise.all([
    forkDeviceHost(),
    forkDeviceHost(),
    startDevBackend({
      databaseUrl,
      voicesDir,
      allowedOrigins,
      port: await getPort({ port: preferredPorts?.backend }),
    }),
  ]);

  const metro = startMetro(['dev', '--web', '--localhost', '--port', String(port)], {
    stdio: unattended ? 'ignore' : ['ignore', 'inherit', 'inherit'],
    env: {
      ...(unattended && { CI: 'true' }),
      BROWSER: 'none',
      EXPO_PUBLIC_BACKEND_URL: backend.url,
      EXPO_PUBLIC_FILES_URL: filesUrl,
      EXPO_PUBLIC_MODELS_URL: modelsUrl,
    },
  });
  children.push(metro);
  await untilMetroAnswers(metro, url);

  return {
    url,
    backend,
    async stop() {
      for (const child of children) child.kill();
      await backend.stop();
    },
  };
}
