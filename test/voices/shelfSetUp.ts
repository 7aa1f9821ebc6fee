import { openMemorySqlite } from '../../dev/standIns/memorySqlite';
import { createFolderFiles } from '../../scripts/node/folderFiles';
import { createApi } from '../../src/api/api';
import { openDatabase } from '../../src/db/database';
import { createCondition } from '../../src/utils/condition';
import { openVoiceShelf } from '../../src/voices/shelf';
import { memoryStorage } from '../support/memoryStorage';
import { scratchFolder } from '../support/scratch';
import { startVoiceBackend } from './voiceBackend';

export async function setUpShelf(changes = {}) {
  const backend = await startVoiceBackend();
  const files = createFolderFiles(scratchFolder());
  const storage = memoryStorage();
  const parts = {
    db: await openDatabase(await openMemorySqlite()),
    files,
    storage,
    api: createApi({ baseUrl: backend.url, storage, files }),
    online: createCondition(true),
    reportError: jest.fn(),
    refusalToAdd: () => null,
    ...changes,
  };
  const shelf = await openVoiceShelf(parts);
  const voice = (id) => shelf.store.getState().voices.find((one) => one.id === id);

  /** Starts a download, and waits until 40% of it has come and no more will. */
  async function stallDownload(id) {
    backend.fault = 'stall';
    const outcome = shelf.download(id);
    await new Promise((resolve) => {
      shelf.store.subscribe(() => voice(id).fraction >= 0.39 && resolve());
    });
    return { outcome };
  }

  /** Starts a download, breaks the connection at 40%, and gives the outcome. */
  async function cutDownload(id) {
    const { outcome } = await stallDownload(id);
    backend.server.closeAllConnections();
    return outcome;
  }

  const restart = () => openVoiceShelf(parts);
  return { ...parts, backend, shelf, voice, stallDownload, cutDownload, restart };
}
