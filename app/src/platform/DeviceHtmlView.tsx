import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../services/ReportServices';

export function DeviceHtmlView({ html, label }: HtmlViewProps): ReactNode {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      // A URL outside the list would open in the browser, so every URL goes to the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    />
  );
}
