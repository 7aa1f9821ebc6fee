import { createSimulatedPhone } from '../../dev/standIns/audio';
import { createFakeBilling } from '../../dev/standIns/fakeBilling';
import { createMemoryReminders } from '../../dev/standIns/memoryReminders';
import { openMemorySqlite } from '../../dev/standIns/memorySqlite';
import { createMovableClock } from '../../dev/standIns/movableClock';
import { createNodePdfHost } from '../../dev/standIns/pdfNode';
import { createFolderFiles } from '../../scripts/node/folderFiles';
import { createCondition } from '../../src/utils/condition';
import { memoryStorage } from './memoryStorage';
import { createQuickOnnx } from './quickVoice';
import { scratchFolder } from './scratch';

/** A phone on a simulated clock. What it stores outlives each launch of the app. */
export async function createTestPhone() {
  const simulated = createSimulatedPhone();
  const files = createFolderFiles(scratchFolder());
  const clock = createMovableClock(simulated.clock);
  const billing = createFakeBilling(clock);
  const sounds = [];
  let subscriptions = [];
  simulated.onSound((sound) => sounds.push(sound));

  const untilNextLaunch = (subscribe) => (listener) => {
    subscriptions.push(subscribe(listener));
    return subscriptions.at(-1);
  };
  const forThisLaunch = ({ holds, subscribe }) => ({
    holds,
    subscribe: untilNextLaunch(subscribe),
  });

  const phone = {
    ...simulated,
    clock,
    billing,
    reminders: createMemoryReminders(),
    files,
    sounds,
    sqlite: await openMemorySqlite(),
    storage: memoryStorage(),
    onnx: createQuickOnnx(files),
    online: createCondition(true),
    reportedErrors: [],
    fileToPick: null,
    openWithInkhum: null,

    /** The running app hears nothing more from the phone. */
    killApp() {
      for (const unsubscribe of subscriptions) unsubscribe();
      subscriptions = [];
    },

    /** The device of a new app process. */
    newDevice() {
      phone.killApp();
      const reportError = (error) => phone.reportedErrors.push(error);
      const { output, sampleOutput } = simulated.launchAudio(reportError);
      return {
        openSqlite: async () => phone.sqlite,
        eraseSqlite: phone.sqlite.erase,
        files: simulated.waitingFor(files),
        storage: phone.storage,
        onnx: simulated.waitingFor(phone.onnx),
        audioOutput: output,
        sampleOutput,
        clipEncoder: null,
        pdfHost: createNodePdfHost(),
        pickBook: async () => phone.fileToPick,
        onBookOpened(listener) {
          phone.openWithInkhum = listener;
          return () => {};
        },
        billing: { ...billing, onChange: untilNextLaunch(billing.onChange) },
        reminders: phone.reminders,
        online: forThisLaunch(phone.online),
        foreground: forThisLaunch(simulated.foreground),
        limitsBackgroundCpu: false,
        clock,
        reportError,
        backendUrl: process.env.TEST_BACKEND_URL,
      };
    },
  };
  return phone;
}
