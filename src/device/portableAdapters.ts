import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import type { Device } from '../types/device';
import type { ReportError } from '../types/system';
import { systemClock } from '../utils/systemClock';
import { createDeviceAudio } from './audio';
import { watchForeground, watchOnline } from './conditions';
import { noticingFullDisk } from './diskFull';
import { pickBook } from './pickBook';
import { createPhoneSqlite } from './sqlite';

type PortablePart =
  | 'openSqlite'
  | 'eraseSqlite'
  | 'restartApp'
  | 'storage'
  | 'audioOutput'
  | 'sampleOutput'
  | 'pickBook'
  | 'online'
  | 'foreground'
  | 'clock'
  | 'reportError';

/** The adapters whose libraries need no native code of ours, and so run anywhere Expo does. */
export function createPortableAdapters(reportError: ReportError): Pick<Device, PortablePart> {
  const audio = createDeviceAudio(reportError);
  return {
    ...createPhoneSqlite(),
    restartApp: () => reloadAppAsync(),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => noticingFullDisk(() => AsyncStorage.setItem(key, value)),
    },
    audioOutput: audio.output,
    sampleOutput: audio.sampleOutput,
    pickBook,
    online: watchOnline(),
    foreground: watchForeground(),
    clock: systemClock,
    reportError,
  };
}
