import type { IncomingFile } from '../types/files';
import type { Unsubscribe } from '../types/system';

type Collector = (file: IncomingFile) => void;

/** Holds what "Open with Inkhum" sends until there are screens to import it in view of. */
export interface BookInbox {
  receive(file: IncomingFile): void;
  collect(collector: Collector): Unsubscribe;
}

export function createBookInbox(): BookInbox {
  const waiting: IncomingFile[] = [];
  let collector: Collector | null = null;
  return {
    receive(file) {
      if (collector) collector(file);
      else waiting.push(file);
    },
    collect(newCollector) {
      collector = newCollector;
      for (const file of waiting.splice(0)) newCollector(file);
      return () => {
        collector = null;
      };
    },
  };
}
