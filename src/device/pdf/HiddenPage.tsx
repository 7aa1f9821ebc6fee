import { type ReactElement, type RefObject, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { ChannelEvents } from './messageHost';

export interface HiddenPageProps {
  uri: string;
  folderUri: string;
  events: ChannelEvents;
  webView: RefObject<WebView | null>;
}

// The library opens any address outside this list in the browser. So all pass it, and are then
// refused by onShouldStartLoadWithRequest.
const EVERY_ORIGIN = ['*'];

export function HiddenPage({ uri, folderUri, events, webView }: HiddenPageProps): ReactElement {
  // Android may tear the screens down mid-import, and a page loaded again has forgotten its file.
  useEffect(() => () => events.onStopped('The page was taken down'), [events]);

  return (
    <View style={styles.hidden} aria-hidden>
      <WebView
        ref={webView}
        source={{ uri }}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={folderUri}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:///')}
        onMessage={({ nativeEvent }) => events.onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => events.onStopped(nativeEvent.description)}
        onContentProcessDidTerminate={() => events.onStopped('iOS ended the web process')}
        onRenderProcessGone={() => events.onStopped('Android ended the web process')}
      />
    </View>
  );
}

// It stays on screen, unseen, because iOS suspends a WebView that is in no window.
const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
