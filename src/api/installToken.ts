import type { KeyValueStore } from '../types/system';
import { RefusedError } from '../utils/errors';

const STORAGE_KEY = 'installId';

type SignedCall<Result> = (headers: Record<string, string>) => Promise<Result>;

/**
 * Makes calls under the anonymous install id. The id is fetched when first needed, and a call
 * that the server answers with 401 is made once more under a new one.
 */
export function createSigner(
  storage: KeyValueStore,
  register: () => Promise<string>,
): <Result>(call: SignedCall<Result>) => Promise<Result> {
  let registering: Promise<string> | null = null;

  async function registerAndStore(): Promise<string> {
    try {
      const token = await register();
      await storage.setItem(STORAGE_KEY, token);
      return token;
    } finally {
      registering = null;
    }
  }

  async function tokenOtherThan(rejected: string | null): Promise<string> {
    const known = await (registering ?? storage.getItem(STORAGE_KEY));
    if (known && known !== rejected) return known;
    // Calls made side by side share one registration, and so end up with the same id.
    registering ??= registerAndStore();
    return registering;
  }

  return async (call) => {
    const token = await tokenOtherThan(null);
    try {
      return await call({ authorization: `Bearer ${token}` });
    } catch (error) {
      if (!(error instanceof RefusedError && error.status === 401)) throw error;
      return call({ authorization: `Bearer ${await tokenOtherThan(token)}` });
    }
  };
}
