import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '../types/device';
import type { ReportError } from '../types/system';
import { systemClock } from '../utils/systemClock';
import { createDeviceAudio } from './audio';
import { watchForeground, watchOnline } from './conditions';
import { pickBook } from './pickBook';
import { openPhoneSqlite } from './sqlite';

type PortablePart =
  | 'openSqlite'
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
    openSqlite: openPhoneSqlite,
    storage: AsyncStorage,
    audioOutput: audio.output,
    sampleOutput: audio.sampleOutput,
    pickBook,
    online: watchOnline(),
    foreground: watchForeground(),
    clock: systemClock,
    reportError,
  };
}
