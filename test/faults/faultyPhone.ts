import { wavLengthMs } from '../../dev/standIns/audio/wavLength';
import { createMemoryPhone } from '../../dev/standIns/memoryPhone';
import { beginRepair } from '../../src/services/repair/beginRepair';
import { startServices } from '../../src/services/services';
import { createRepairStore } from '../../src/stores/repair';
import { createCondition } from '../../src/utils/condition';
import { DiskFullError } from '../../src/utils/errors';
import { resumeDownload } from '../../src/utils/resumeDownload';
import { createQuickOnnx } from '../support/quickVoice';

const WRITES_NOTHING = /^\s*(SELECT|BEGIN|ROLLBACK|PRAGMA journal_mode|PRAGMA user_version$)/;

/** To save time, faults are tried on the spare copy's books alone. Its other parts work alike. */
export const OTHER_SPARE_PARTS = /spareCopy\.(?!books)/;

/**
 * Each change to a file, the database or the key-value storage is a step, and `beforeStep` may kill
 * the app or fill the disk there. Reads are not steps: a kill at one leaves what a kill at the next
 * step does. Writing a file is two steps, and between them half of it is there.
 */
export async function createFaultyPhone(backend) {
  const memory = await createMemoryPhone();
  let processNumber = 0;

  function newDevice() {
    const thisProcess = ++processNumber;
    const isAlive = () => thisProcess === processNumber;

    function step(name, { needsRoom = true } = {}) {
      if (isAlive()) phone.beforeStep(name.trim().slice(0, 60));
      if (!isAlive()) throw new Error('The app has been killed');
      if (needsRoom && phone.isDiskFull()) throw new DiskFullError();
    }

    const stepped = (method) => async (statement, params) => {
      if (!isAlive() || !WRITES_NOTHING.test(statement)) step(statement);
      return memory.sqlite[method](statement, params);
    };

    const files = filesInSteps(memory.files, step);
    const device = memory.newDevice({
      onnx: createQuickOnnx(files),
      online: createCondition(phone.isOnline),
      backendUrl: backend.url,
      reportError: (error) => isAlive() && phone.reportedErrors.push(error),
    });
    return {
      ...device,
      files,
      openSqlite: async () => ({ exec: stepped('exec'), run: stepped('run'), all: stepped('all') }),
      async eraseSqlite() {
        step('erase the database', { needsRoom: false });
        await memory.sqlite.erase();
      },
      restartApp: async () => phone.killApp(),
      storage: {
        ...device.storage,
        async setItem(key, value) {
          if (phone.storageDelayMs > 0) await memory.wait(phone.storageDelayMs);
          step(`store ${key}`);
          await device.storage.setItem(key, value);
        },
      },
      clipEncoder: phone.hasEncoder ? copyingEncoder(files) : null,
    };
  }

  const phone = {
    ...memory,
    isOnline: false,
    hasEncoder: false,
    storageDelayMs: 0,
    reportedErrors: [],
    isDiskFull: () => false,
    beforeStep() {},
    killApp: () => processNumber++,
    isRepairOffered: false,
    /** What the last repair told the listener. */
    losses: null,
    async launch() {
      const device = newDevice();
      // SQLite undoes what a dead process left uncommitted. The savepoint allows for there being none.
      await memory.sqlite.exec('SAVEPOINT launch; ROLLBACK');
      const app = await startServices(device, undefined, watchedRepair(phone));
      await memory.advance(0);
      return app;
    },
    /** Agrees to a repair, and gives the app that starts after it. */
    async repair() {
      await beginRepair(newDevice());
      return phone.launch();
    },
  };
  return phone;
}

function watchedRepair(phone) {
  const repair = createRepairStore();
  phone.isRepairOffered = false;
  repair.subscribe(({ step }) => {
    phone.isRepairOffered = step?.kind === 'offered';
    if (step?.kind !== 'done') return;
    phone.losses = step.losses;
    step.accept();
  });
  return repair;
}

function filesInSteps(files, step) {
  async function write(path, content) {
    step(`begin ${path}`);
    await files.write(path, content.slice(0, content.length / 2));
    step(`finish ${path}`);
    await files.write(path, content);
  }

  return {
    ...files,
    write,
    copyIn: (file, path) => write(path, file.content),
    async download(request) {
      let pieces = [files.contents.get(request.path) ?? new Uint8Array()];
      await resumeDownload(request, {
        keptBytes: pieces[0].length,
        empty: async () => void (pieces = []),
        append: async (bytes) => void pieces.push(bytes),
      });
      await write(request.path, new Uint8Array(Buffer.concat(pieces)));
    },
    async move(from, to) {
      step(`move ${from}`);
      await files.move(from, to);
    },
    async remove(path) {
      step(`remove ${path}`, { needsRoom: false });
      await files.remove(path);
    },
  };
}

function copyingEncoder(files) {
  return {
    bitsPerSecond: 64_000,
    async encode(wavUri, encodedUri) {
      const wav = await files.readBytes(wavUri);
      await files.write(encodedUri, wav);
      return { durationMs: wavLengthMs(wav), leadInMs: 0 };
    },
  };
}
