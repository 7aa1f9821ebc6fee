import type { ComponentType } from 'react';

import { createMessageHost } from '../../src/device/pdf/messageHost';
import { pageAsset } from '../../src/device/pdf/pageAsset';
import type { PdfHost } from '../../src/types/pdf';

// What react-native-webview gives a page to answer through.
const BRIDGE = '<script>window.ReactNativeWebView = frameElement.bridge;</script>';

type PageWindow = Window & { takeRequest(message: string): void };

/** The phone's own pdf.js page in an iframe. That needs no place in the React tree. */
export function createFramePdf(): { pdfHost: PdfHost; HiddenView: ComponentType } {
  const frameHost = createMessageHost(async (_uri, events) => {
    const page = await fetch(pageAsset().uri);
    const frame = Object.assign(document.createElement('iframe'), {
      hidden: true,
      srcdoc: BRIDGE + (await page.text()),
      bridge: { postMessage: events.onMessage },
    });
    document.body.append(frame);
    return {
      send: (message) => (frame.contentWindow as PageWindow).takeRequest(message),
      close: () => frame.remove(),
    };
  });

  const pdfHost: PdfHost = {
    // The preview's files come over HTTP, which the page may not use.
    async open(uri) {
      const file = await fetch(uri);
      const blobUri = URL.createObjectURL(await file.blob());
      return frameHost.open(blobUri).finally(() => URL.revokeObjectURL(blobUri));
    },
  };
  return { pdfHost, HiddenView: () => null };
}
