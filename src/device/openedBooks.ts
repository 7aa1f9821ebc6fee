import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { nativeClipEncoder } from '../../modules/clip-encoder';
import type { Device } from '../types/device';
import type { IncomingFile } from '../types/files';
import type { ReportError } from '../types/system';

async function bookAt(uri: string | null | undefined): Promise<IncomingFile | null> {
  // With a `file:` address, another Android app could point us at our own private files.
  const scheme = Platform.OS === 'android' ? 'content:' : 'file:';
  if (!uri?.startsWith(scheme)) return null;

  // The address that launched the app comes again whenever the screens are rebuilt. By then iOS's
  // copy has been taken, and Android's permission may have lapsed.
  const file = new File(uri);
  if (!file.exists) return null;

  // A `content:` address often ends in a number rather than in the file's name.
  const name = (await nativeClipEncoder.displayName?.(uri)) ?? file.name;
  return { uri, name, bytes: file.size };
}

/** Hears of "Open with Inkhum", also when that is what launched the app. */
export function watchOpenedBooks(reportError: ReportError): Device['onBookOpened'] {
  return (listener) => {
    async function receive(uri: string | null | undefined): Promise<void> {
      const book = await bookAt(uri);
      if (book) listener(book);
    }

    Linking.getInitialURL().then(receive).catch(reportError);
    const subscription = Linking.addEventListener('url', ({ url }) => {
      receive(url).catch(reportError);
    });
    return () => subscription.remove();
  };
}
