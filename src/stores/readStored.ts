import type { ZodType } from 'zod';
import type { KeyValueStore } from '../types/system';

/** Null when nothing is stored under the key, or what is stored is damaged. */
export async function readStored<Value>(
  storage: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
