import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { IncomingFile } from '../types/files';

const BOOK_TYPES = ['application/epub+zip', 'application/pdf'];

export async function pickBook(): Promise<IncomingFile | null> {
  const isAndroid = Platform.OS === 'android';
  const picked = await getDocumentAsync({
    // Some Android providers do not know an EPUB's type, and the picker would grey it out.
    type: isAndroid ? [...BOOK_TYPES, 'application/octet-stream'] : BOOK_TYPES,
    // Android would copy the whole file before we could refuse it for its size.
    copyToCacheDirectory: !isAndroid,
    base64: false,
  });
  if (picked.canceled) return null;
  const [{ uri, name, size }] = picked.assets;
  // A provider may not know the size. The import measures its own copy too.
  return { uri, name, bytes: size ?? 0 };
}
