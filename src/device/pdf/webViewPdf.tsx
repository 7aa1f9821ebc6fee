import { File } from 'expo-file-system';
import { createRef, type ComponentType, type ReactElement } from 'react';
import type { WebView } from 'react-native-webview';
import { create } from 'zustand';

import type { PdfHost } from '../../types/pdf';
import { HiddenPage, type HiddenPageProps } from './HiddenPage';
import { createMessageHost } from './messageHost';
import { pageAsset } from './pageAsset';

/** Render `HiddenView` beside the app. It holds a WebView only while a PDF is open. */
export function createWebViewPdf(): { pdfHost: PdfHost; HiddenView: ComponentType } {
  const useOpenPages = create<{ pages: HiddenPageProps[] }>(() => ({ pages: [] }));

  const pdfHost = createMessageHost(async (uri, events) => {
    // iOS lets a WebView read one folder, which must hold both its page and the book.
    const folder = new File(uri).parentDirectory;
    const copy = new File(folder, 'pdfjs.html');
    const { localUri } = await pageAsset().downloadAsync();
    if (!localUri) throw new Error('The pdf.js page is missing from the app');
    await new File(localUri).copy(copy, { overwrite: true });

    const page = { uri: copy.uri, folderUri: folder.uri, events, webView: createRef<WebView>() };
    useOpenPages.setState(({ pages }) => ({ pages: [...pages, page] }));
    return {
      send(message) {
        page.webView.current?.injectJavaScript(`takeRequest(${JSON.stringify(message)}); true;`);
      },
      close() {
        useOpenPages.setState(({ pages }) => ({ pages: pages.filter((open) => open !== page) }));
        if (copy.exists) copy.delete();
      },
    };
  });

  function HiddenView(): ReactElement[] {
    const { pages } = useOpenPages();
    return pages.map((page) => <HiddenPage key={page.uri} {...page} />);
  }

  return { pdfHost, HiddenView };
}
