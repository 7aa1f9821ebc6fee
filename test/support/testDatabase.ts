import { createScratchDatabase } from '../../dev/backend/ensureDatabase';

/** An empty database of the test's own: `{ url, drop }`. Stop whatever uses it, then drop it. */
export const createTestDatabase = createScratchDatabase;
