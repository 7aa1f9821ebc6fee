import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import type { IncomingFile } from '../types/files';
import type { Unsubscribe } from '../types/system';

/** Hears of "Open with Inkhum", also when that is what launched the app. */
export function onBookOpened(listener: (file: IncomingFile) => void): Unsubscribe {
  function receive(uri: string | null | undefined): void {
    if (!uri || !/^(file|content):/.test(uri)) return;
    const { name, size } = new File(uri);
    listener({ uri, name, bytes: size });
  }

  void Linking.getInitialURL().then(receive);
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}
