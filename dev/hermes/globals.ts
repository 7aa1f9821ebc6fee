import { AbortController } from 'abort-controller/dist/abort-controller';
import { TextDecoder } from 'expo/src/winter/TextDecoder';
import { teachRegExp } from './unicodeProperties';

declare const unicodeRanges: Record<string, string>;
declare function print(text: string): void;

function define(owner: object, name: string, value: unknown): void {
  if (!(name in owner)) Object.defineProperty(owner, name, { value, writable: true });
}

function at<Item>(this: ArrayLike<Item>, index: number): Item | undefined {
  return this[index < 0 ? this.length + index : index];
}

class TextEncoder {
  encode(text: string): Uint8Array {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

const log = (...values: unknown[]): void => print(values.join(' '));

// Only what the phone has and this older VM lacks, so that anything else still fails here.
define(globalThis, 'console', { log, info: log, warn: log, error: log });
define(globalThis, 'performance', { now: Date.now });
define(globalThis, 'AbortController', AbortController);
define(globalThis, 'TextDecoder', TextDecoder);
define(globalThis, 'TextEncoder', TextEncoder);
define(Array.prototype, 'at', at);
define(String.prototype, 'at', at);
define(Object.getPrototypeOf(Uint8Array.prototype), 'at', at);
define(Object, 'hasOwn', (owner: object, key: string) =>
  Object.prototype.hasOwnProperty.call(owner, key),
);
teachRegExp(unicodeRanges);
