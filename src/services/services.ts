import { type Api, createApi } from '../api/api';
import { createLibrary, type Library } from '../books/library';
import { startAnalytics } from '../outreach/analytics';
import { type EmailSync, startEmailSync } from '../outreach/emailSync';
import { startTrialReminder, type TrialReminder } from '../outreach/trialReminder';
import { hasRoomForBook, hasRoomForVoice, lockOnVoice } from '../plan/gates';
import { openPlan, type Plan } from '../plan/plan';
import { createPlayer } from '../playback/createPlayer';
import type { Player } from '../playback/player';
import { createSpeaker } from '../speech/createSpeaker';
import { createRepairStore } from '../stores/repair';
import { openSettingsStore, type SettingsStore } from '../stores/settings';
import { createToasts, type Toasts } from '../stores/toast';
import type { Device } from '../types/device';
import { DiskFullError } from '../utils/errors';
import { openVoiceShelf, type VoiceShelf } from '../voices/shelf';
import { type BookInbox, createBookInbox } from './bookInbox';
import { keepSpareCopy } from './repair/keepSpareCopy';
import { startDatabase } from './startDatabase';

/** The running app, without its screens. */
export interface Services {
  device: Device;
  api: Api;
  settings: SettingsStore;
  plan: Plan;
  library: Library;
  inbox: BookInbox;
  voices: VoiceShelf;
  player: Player;
  emailSync: EmailSync;
  trialReminder: TrialReminder;
  toasts: Toasts;
  /** Tells the listener that what they asked for was not done, and reports it if unexpected. */
  showFailure(error: unknown): void;
}

export async function startServices(
  device: Device,
  inbox = createBookInbox(),
  repair = createRepairStore(),
): Promise<Services> {
  const { files, storage, clock, online, foreground } = device;
  const toasts = createToasts();

  /** A full disk is no fault of the app's, and the listener is told wherever it stops them. */
  function reportError(error: unknown): void {
    if (!(error instanceof DiskFullError)) device.reportError(error);
  }

  function showFailure(error: unknown): void {
    if (error instanceof DiskFullError) {
      toasts.show('Your phone is out of space. Free some, then try again.');
    } else {
      reportError(error);
      toasts.show("That didn't work. Please try again.");
    }
  }

  const db = await startDatabase(device, repair, toasts);
  const settings = await openSettingsStore(storage, showFailure);
  const api = createApi({ baseUrl: device.backendUrl, storage, files });

  const plan: Plan = await openPlan({
    db,
    storage,
    api,
    clock,
    online,
    foreground,
    reportError,
    billing: device.billing,
    books: () => library.store.getState().books,
  });

  const library: Library = createLibrary({
    db,
    files,
    clock,
    reportError,
    pdfHost: device.pdfHost,
    hasRoom: (bookCount) => hasRoomForBook(plan.store.getState(), bookCount),
    async releaseBook(bookId) {
      await player.release(bookId);
      // After a kill, a book that is still in the spare copy would be taken for a lost one.
      await spareCopy.whenRenewed();
    },
  });

  const voices = await openVoiceShelf({
    db,
    files,
    storage,
    api,
    online,
    reportError,
    refusalToAdd(voice, others) {
      if (lockOnVoice(plan.store.getState(), voice)) return 'locked';
      return hasRoomForVoice(plan.store.getState(), voice, others) ? null : 'voiceLimit';
    },
  });

  const player: Player = createPlayer({
    db,
    files,
    clock,
    reportError,
    settings,
    foreground,
    speaker: createSpeaker({ files, onnx: device.onnx }),
    limitsBackgroundCpu: device.limitsBackgroundCpu,
    output: device.audioOutput,
    sampleOutput: device.sampleOutput,
    encoder: device.clipEncoder,
    rules: plan.listeningRules,
    locateVoice: voices.locate,
    rememberVoice: library.setVoice,
    markOpened: library.markOpened,
  });

  await library.load();
  await player.restore();
  const spareCopy = keepSpareCopy({
    db,
    storage,
    clock,
    foreground,
    reportError,
    library: library.store,
    player: player.store,
  });
  // The offer of a repair covers the controls.
  repair.subscribe(({ step }, before) => {
    if (step && !before.step) player.pause();
  });

  const emailSync = startEmailSync({ api, settings, storage, reportError });
  const trialReminder = startTrialReminder({
    settings,
    clock,
    reportError,
    reminders: device.reminders,
    plan: plan.store,
  });
  startAnalytics({
    api,
    settings,
    clock,
    foreground,
    reportError,
    library: library.store,
    voices: voices.store,
    player: player.store,
    plan: plan.store,
  });

  function catchUpWithBackend(): void {
    if (!online.holds() || !foreground.holds()) return;
    plan.verify().catch(reportError);
    voices.catchUp().catch(reportError);
    emailSync.catchUp().catch(reportError);
  }
  online.subscribe(catchUpWithBackend);
  foreground.subscribe(catchUpWithBackend);
  catchUpWithBackend();

  return {
    device,
    api,
    settings,
    plan,
    library,
    inbox,
    voices,
    player,
    emailSync,
    trialReminder,
    toasts,
    showFailure,
  };
}
