import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../types';

export function NativeHtmlView({ html, ...viewProps }: HtmlViewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      javaScriptEnabled={false}
      // A URL outside the whitelist would open in the browser without reaching the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => request.url === 'about:blank'}
      // Keeps Android's font scale from changing the page's layout.
      textZoom={100}
      {...viewProps}
    />
  );
}
