import type { Device } from '../../src/types/device';
import { createSimulatedPhone, type SimulatedPhone } from './audio';
import { wavLengthMs } from './audio/wavLength';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';
import { createMemoryReminders } from './memoryReminders';
import { type MemorySqlite, openMemorySqlite } from './memorySqlite';
import { createNodePdfHost } from './pdfNode';

/** A simulated phone that keeps everything in memory, where it outlives each launch of the app. */
export interface MemoryPhone extends SimulatedPhone {
  sqlite: MemorySqlite;
  files: MemoryFiles;
  /** The key-value storage. */
  items: Map<string, string>;
  billing: FakeBilling;
  newDevice(parts: Pick<Device, 'onnx' | 'online' | 'backendUrl' | 'reportError'>): Device;
}

export async function createMemoryPhone(): Promise<MemoryPhone> {
  const sqlite = await openMemorySqlite();
  const files = createMemoryFiles();
  const items = new Map<string, string>();
  const simulated = createSimulatedPhone({
    lengthMsOf: (uri) => wavLengthMs(files.contents.get(uri) ?? new Uint8Array()),
  });
  const billing = createFakeBilling(simulated.clock);

  return {
    ...simulated,
    sqlite,
    files,
    items,
    billing,
    newDevice(parts) {
      const { output, sampleOutput } = simulated.launchAudio(parts.reportError);
      return {
        ...parts,
        openSqlite: async () => sqlite,
        eraseSqlite: sqlite.erase,
        restartApp: () => Promise.reject(new Error('Only its owner can launch this phone')),
        files,
        storage: {
          getItem: async (key) => items.get(key) ?? null,
          setItem: async (key, value) => void items.set(key, value),
        },
        audioOutput: output,
        sampleOutput,
        clipEncoder: null,
        pdfHost: createNodePdfHost(),
        pickBook: async () => null,
        onBookOpened: () => () => undefined,
        billing,
        reminders: createMemoryReminders(),
        foreground: simulated.foreground,
        limitsBackgroundCpu: false,
        clock: simulated.clock,
      };
    },
  };
}
