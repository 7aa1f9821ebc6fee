import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { IncomingFile } from '../types/files';

export async function pickBook(): Promise<IncomingFile | null> {
  const picked = await getDocumentAsync({
    type: ['application/epub+zip', 'application/pdf'],
    // Android would copy the whole file before we could refuse it for its size.
    copyToCacheDirectory: Platform.OS !== 'android',
    base64: false,
  });
  if (picked.canceled) return null;
  const [{ uri, name, size }] = picked.assets;
  return { uri, name, bytes: size ?? 0 };
}
