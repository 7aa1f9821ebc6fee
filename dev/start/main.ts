import { join } from 'node:path';
import { defaultFolders, PROJECT_ROOT } from '../../scripts/voices/folders';
import { devDatabaseUrl, ensureDatabase } from '../backend/ensureDatabase';
import { exitWithMessage } from '../runNamedCommand';
import { prepareFirstVoices } from './firstVoices';
import { startForPhone } from './phone';
import { startPreview } from './preview';

const PREFERRED_PORTS = { preview: 8081, backend: 4000 };

async function main(): Promise<void> {
  const databaseUrl = devDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const { voicesDir } = defaultFolders();

  const forPhone = process.argv.includes('--phone');
  const running = forPhone
    ? await startForPhone({ databaseUrl, voicesDir, ports: PREFERRED_PORTS })
    : await startPreview({
        databaseUrl,
        voicesDir,
        phonesDir: join(PROJECT_ROOT, '.data/phones'),
        preferredPorts: PREFERRED_PORTS,
      });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => running.stop().finally(() => process.exit()));
  }

  const addresses = `
  ${forPhone ? 'Metro:  ' : 'Preview:'} ${running.url}
  Backend: ${running.backend.url}
  Mail:    ${running.backend.inboxUrl}
`;
  console.log(addresses);
  await prepareFirstVoices();
  console.log(addresses);
}

main().catch(exitWithMessage);
