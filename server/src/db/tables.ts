import type { Generated } from 'kysely';

export interface Tables {
  installs: { id: Generated<string>; token_hash: Buffer; created_at: Date };
}
