import { messageWithCauses } from './messageWithCauses';

export function exitWithReason(error: unknown): void {
  console.error(messageWithCauses(error));
  process.exit(1);
}
