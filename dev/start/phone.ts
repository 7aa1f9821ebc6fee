import { lanNetwork } from 'lan-network';
import { startDevBackend } from '../backend/startDevBackend';
import { startMetro, untilMetroAnswers } from './metro';
import type { Preview } from './preview';

interface PhoneOptions {
  databaseUrl: string;
  voicesDir: string;
  ports: { preview: number; backend: number };
}

/** Starts the backend and Metro where a development build on the same network can reach them. */
export async function startForPhone(options: PhoneOptions): Promise<Preview> {
  const { databaseUrl, voicesDir, ports } = options;
  // As Expo chooses the address in its QR code.
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? (await lanNetwork()).address;
  const backend = await startDevBackend({
    databaseUrl,
    voicesDir,
    host: '0.0.0.0',
    port: ports.backend,
    allowedOrigins: [],
  });
  const metro = startMetro(['dev/phone', '--dev-client', '--port', String(ports.preview)], {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_BACKEND_URL: `http://${host}:${ports.backend}` },
  });
  // Metro has the keyboard, so Ctrl+C reaches only it.
  metro.once('exit', () => process.emit('SIGINT'));
  await untilMetroAnswers(metro, `http://localhost:${ports.preview}`);
  return { url: `http://${host}:${ports.preview}`, backend, stop: backend.stop };
}
