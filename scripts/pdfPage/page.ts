// The script of the page that the hidden WebView shows.
import * as pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';
// Once imported, pdf.js runs its worker in this page, which has nothing else to do.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { answerRequests } from './answerRequests';

declare const ReactNativeWebView: { postMessage(message: string): void };

const embedded: Record<string, string> = JSON.parse(
  document.getElementById('embedded')?.textContent ?? '',
);

function bytesOf(fileName: string): Uint8Array {
  return Uint8Array.from(atob(embedded[fileName]), (character) => character.charCodeAt(0));
}

class EmbeddedCMaps {
  async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: true }> {
    return { cMapData: bytesOf(`${name}.bcmap`), isCompressed: true };
  }
}

class EmbeddedFiles {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return bytesOf(filename);
  }
}

const resources = {
  CMapReaderFactory: EmbeddedCMaps,
  StandardFontDataFactory: EmbeddedFiles,
  WasmFactory: EmbeddedFiles,
};

Object.assign(window, {
  takeRequest: answerRequests(pdfjs, resources, (message) =>
    ReactNativeWebView.postMessage(message),
  ),
});
