import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import { nativeClipEncoder } from '../../modules/clip-encoder';
import { VOICES_FOLDER } from '../voices/voiceFiles';
import { HANDOVER_FOLDERS, phoneFiles } from './files';

/** Copies of books that were refused, or whose import was killed. */
async function removeUnclaimedCopies(folder: string): Promise<void> {
  // Listed first, so that a book that arrives meanwhile is left alone.
  const names = await phoneFiles.list(folder);
  const launchUri = await Linking.getInitialURL();
  const awaitedName = launchUri?.startsWith('file:') ? new File(launchUri).name : null;
  for (const name of names) {
    // An accent may be spelled one way in the address and another in the folder.
    if (name.normalize() !== awaitedName?.normalize()) await phoneFiles.remove(`${folder}/${name}`);
  }
}

/** To be called once, at launch. */
export async function tidyStorage(): Promise<void> {
  await Promise.all([
    // Apple asks that whatever can be downloaded again stays out of iCloud.
    nativeClipEncoder.keepOutOfBackup?.(phoneFiles.uri(VOICES_FOLDER)),
    ...HANDOVER_FOLDERS.map(removeUnclaimedCopies),
  ]);
}
